import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/shared/forms/FormTextField';
import type {BookingFormValues} from '../model/formValues';

export function NotesField(): ReactElement {
  const {t} = useTranslation('bookingForm');
  const {control} = useFormContext<BookingFormValues>();
  return (
    <FormTextField
      control={control}
      name="notes"
      label={t('contact.notes')}
      placeholder={t('contact.notesPlaceholder')}
      multiline
    />
  );
}
