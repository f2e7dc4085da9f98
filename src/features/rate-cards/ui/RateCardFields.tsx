import type {ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/shared/forms/FormTextField';
import {Card} from '@/shared/ui/display/Card';
import {Columns} from '@/shared/ui/layout/Columns';
import type {RateCardFormValues} from '../model/rateCardFormValues';

export function RateCardFields({form}: {form: UseFormReturn<RateCardFormValues>}): ReactElement {
  const {t} = useTranslation('rateCards');
  const {control, setFocus} = form;
  const amountProps = {
    control,
    prefix: '$',
    inputMode: 'decimal',
    selectTextOnFocus: true,
  } as const;

  return (
    <Card>
      <FormTextField
        returnKeyType="next"
        control={control}
        name="name"
        label={t('fields.name')}
        onSubmitEditing={() => setFocus('baseFee')}
      />
      <Columns>
        <FormTextField
          {...amountProps}
          returnKeyType="next"
          name="baseFee"
          label={t('fields.baseFee')}
          onSubmitEditing={() => setFocus('perKm')}
        />
        <FormTextField
          {...amountProps}
          returnKeyType="next"
          name="perKm"
          label={t('fields.perKm')}
          onSubmitEditing={() => setFocus('perItem')}
        />
      </Columns>
      <Columns>
        <FormTextField
          {...amountProps}
          returnKeyType="next"
          name="perItem"
          label={t('fields.perItem')}
          onSubmitEditing={() => setFocus('minCharge')}
        />
        <FormTextField
          {...amountProps}
          name="minCharge"
          label={t('fields.minCharge')}
          placeholder={t('form.noMinimum')}
          returnKeyType="done"
        />
      </Columns>
    </Card>
  );
}
