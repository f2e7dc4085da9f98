import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/shared/forms/FormTextField';
import type {BookingFormValues} from '../model/formValues';

export function PriceField(): ReactElement {
  const {t} = useTranslation('bookingForm');
  const {control} = useFormContext<BookingFormValues>();
  return (
    <FormTextField
      control={control}
      name="amount"
      label={t('payment.price')}
      prefix="$"
      inputMode="decimal"
      returnKeyType="done"
    />
  );
}
