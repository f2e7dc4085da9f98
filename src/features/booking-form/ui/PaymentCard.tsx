import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PaymentType} from '@/shared/api/generated/api.schemas';
import {FormTextField} from '@/shared/forms/FormTextField';
import {SegmentedControl} from '@/shared/ui/inputs/SegmentedControl';
import {getPaymentType, type BookingFormValues} from '../model/formValues';
import {FormCard} from './FormCard';
import {PriceField} from './PriceField';

const PAYMENT_TYPES: PaymentType[] = ['prepaid', 'cod', 'account'];

export function PaymentCard({isBusiness}: {isBusiness: boolean}): ReactElement {
  const {t} = useTranslation(['bookingForm', 'bookingTerms']);
  const {control} = useFormContext<BookingFormValues>();
  const {field} = useController({control, name: 'paymentType'});
  const paymentType = getPaymentType(field.value, isBusiness);

  return (
    <FormCard title={t('payment.title')}>
      <SegmentedControl
        label={t('payment.title')}
        segments={PAYMENT_TYPES.map(value => ({
          value,
          label: value === 'cod' ? t('payment.cod') : t(`bookingTerms:paymentType.${value}`),
        }))}
        value={paymentType}
        onChange={field.onChange}
      />
      {!isBusiness && <PriceField />}
      {paymentType === 'cod' && (
        <FormTextField
          control={control}
          name="codAmount"
          label={t('payment.codAmount')}
          placeholder={t('payment.codPlaceholder')}
          prefix="$"
          inputMode="decimal"
          returnKeyType="done"
        />
      )}
    </FormCard>
  );
}
