import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/shared/forms/FormTextField';
import type {BookingFormValues} from '../model/formValues';
import {AddressCard} from './AddressCard';
import {FormCard} from './FormCard';
import {NotesField} from './NotesField';

export function AddressesStep(): ReactElement {
  const {t} = useTranslation('bookingForm');
  const {control, setFocus} = useFormContext<BookingFormValues>();
  return (
    <>
      <AddressCard end="pickup" />
      <AddressCard end="dropoff" />
      <FormCard title={t('contact.title')}>
        <NotesField />
        <FormTextField
          control={control}
          name="contactName"
          label={t('contact.name')}
          placeholder={t('contact.namePlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('contactPhone')}
        />
        <FormTextField
          control={control}
          name="contactPhone"
          label={t('contact.phone')}
          hint={t('contact.phoneHint')}
          inputMode="tel"
          returnKeyType="done"
        />
      </FormCard>
    </>
  );
}
