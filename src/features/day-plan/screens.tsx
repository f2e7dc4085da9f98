import {FORM_SCREEN_OPTIONS, RootStack} from '@/shared/navigation/RootStack';
import {AddToRouteScreen} from './ui/AddToRouteScreen';
import {DayPlanScreen} from './ui/DayPlanScreen';

export const dayPlanScreens = (
  <>
    <RootStack.Screen name="DayPlan" component={DayPlanScreen} options={FORM_SCREEN_OPTIONS} />
    <RootStack.Screen name="AddToRoute" component={AddToRouteScreen} />
  </>
);
