import {FORM_SCREEN_OPTIONS, RootStack} from '@/shared/navigation/RootStack';
import {RateCardFormScreen} from './ui/RateCardFormScreen';
import {RateCardsScreen} from './ui/RateCardsScreen';

export const rateCardScreens = (
  <>
    <RootStack.Screen name="RateCards" component={RateCardsScreen} />
    <RootStack.Screen
      name="RateCardForm"
      component={RateCardFormScreen}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
