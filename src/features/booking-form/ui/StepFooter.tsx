import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAndroidBack} from '@/shared/lib/useAndroidBack';
import {Button} from '@/shared/ui/buttons/Button';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {Columns} from '@/shared/ui/layout/Columns';
import type {BookingFormModel} from '../model/useBookingForm';

export function StepFooter({model}: {model: BookingFormModel}): ReactElement {
  const {t} = useTranslation(['bookingForm', 'common']);
  const {booking, previousStep, nextStep, quoteQuery, isSaving, openStep} = model;
  const goBack = (): void => previousStep && openStep(previousStep);
  useAndroidBack(useIsFocused() && previousStep !== undefined && !booking, goBack);

  return (
    <>
      <ErrorNotice error={model.error} onReload={model.reloadForm} />
      <Columns weights={[3, 7]}>
        {previousStep && (
          <Button variant="secondary" label={t('common:actions.back')} onPress={goBack} />
        )}
        {nextStep ? (
          <Button
            label={t('next', {step: t(`steps.${nextStep}`)})}
            isLoading={isSaving}
            onPress={() => openStep(nextStep)}
          />
        ) : (
          <Button
            label={t(booking ? 'saveChanges' : 'saveBooking')}
            isLoading={isSaving}
            isDisabled={quoteQuery.isLoading}
            onPress={model.saveBooking}
          />
        )}
      </Columns>
    </>
  );
}
