import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RecordFormFooter} from '@/shared/forms/RecordFormFooter';
import type {ScreenProps} from '@/shared/navigation/paramLists';
import {FormContent} from '@/shared/ui/layout/FormContent';
import {Screen} from '@/shared/ui/layout/Screen';
import {useRateCardForm} from '../model/useRateCardForm';
import {RateCardFields} from './RateCardFields';
import {RateCardUsage} from './RateCardUsage';
import {RateExamplesCard} from './RateExamplesCard';

export function RateCardFormScreen({navigation, route}: ScreenProps<'RateCardForm'>): ReactElement {
  const {t} = useTranslation('rateCards');
  const rateCard = route.params?.rateCard;
  const state = useRateCardForm(rateCard);

  function closeWithoutConfirmation(): void {
    state.allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={t(rateCard ? 'form.editTitle' : 'form.newTitle')}
      subtitle={rateCard?.name}
      leading="close"
      footer={<RecordFormFooter state={state} submitLabel={t('form.save')} />}>
      <FormContent>
        <RateCardFields form={state.form} />
        <RateExamplesCard control={state.form.control} />
        {rateCard && (
          <RateCardUsage rateCardId={rateCard.id} onDeleted={closeWithoutConfirmation} />
        )}
      </FormContent>
    </Screen>
  );
}
