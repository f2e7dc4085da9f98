import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {Button} from '@/shared/ui/buttons/Button';
import {Card} from '@/shared/ui/display/Card';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {Notice} from '@/shared/ui/feedback/Notice';
import {FormContent} from '@/shared/ui/layout/FormContent';
import {Screen} from '@/shared/ui/layout/Screen';
import type {BookingFormModel} from '../model/useBookingForm';
import {NotesField} from './NotesField';
import {PriceField} from './PriceField';

interface FinalBookingFormProps {
  booking: Booking;
  model: BookingFormModel;
}

/** Edits a delivered, failed or cancelled booking. */
export function FinalBookingForm({booking, model}: FinalBookingFormProps): ReactElement {
  const {t} = useTranslation(['bookingForm', 'bookingTerms']);
  const {form, isBusiness, error, isSaving, reloadForm, saveBooking} = model;
  const status = t(`bookingTerms:status.${booking.status}`).toLowerCase();
  return (
    <Screen
      title={t('editTitle')}
      subtitle={booking.ref}
      leading="close"
      footer={
        <>
          <ErrorNotice error={error} onReload={reloadForm} />
          <Button label={t('saveChanges')} isLoading={isSaving} onPress={saveBooking} />
        </>
      }>
      <FormContent>
        <Notice
          tone="information"
          message={t(isBusiness ? 'final.notesOnly' : 'final.notesAndPrice', {status})}
        />
        <Card>
          <FormProvider {...form}>
            {!isBusiness && <PriceField />}
            <NotesField />
          </FormProvider>
        </Card>
      </FormContent>
    </Screen>
  );
}
