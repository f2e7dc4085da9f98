import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {RateCardField} from '@/entities/rate-card/RateCardField';
import {FormTextField} from '@/shared/forms/FormTextField';
import {FieldFrame} from '@/shared/ui/inputs/FieldFrame';
import {SegmentedControl} from '@/shared/ui/inputs/SegmentedControl';
import type {CustomerFormValues} from './customerForm';

/** The fields of a customer, for a parent that spaces its children, such as a Card or a Sheet. */
export function CustomerFields({form}: {form: UseFormReturn<CustomerFormValues>}): ReactElement {
  const {t} = useTranslation('customers');
  const {control, setFocus} = form;
  const businessField = useController({control, name: 'isBusiness'}).field;
  const rateCard = useController({control, name: 'rateCardId'});
  const clientType = businessField.value ? 'business' : 'individual';

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('form.phone')}
        hint={t('form.phoneHint')}
        inputMode="tel"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('form.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FieldFrame label={t('form.clientType')} hint={t(`form.pricingHint.${clientType}`)}>
        <SegmentedControl
          label={t('form.clientType')}
          segments={[
            {value: 'individual', label: t('clientType.individual')},
            {value: 'business', label: t('clientType.business')},
          ]}
          value={clientType}
          onChange={value => businessField.onChange(value === 'business')}
        />
      </FieldFrame>
      {businessField.value && (
        <RateCardField
          rateCardId={rateCard.field.value}
          error={rateCard.fieldState.error?.message}
          onChange={rateCard.field.onChange}
        />
      )}
    </>
  );
}
