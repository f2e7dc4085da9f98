import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/shared/forms/FormTextField';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {Columns} from '@/shared/ui/layout/Columns';
import type {VehicleFormValues} from '../model/vehicleForm';

export function VehicleLimitFields({control}: {control: Control<VehicleFormValues>}): ReactElement {
  const {t} = useTranslation('vehicles');
  return (
    <Card>
      <CardHeader title={t('form.limits')} />
      <Columns>
        <FormTextField
          control={control}
          name="capacityM3"
          label={t('form.capacity')}
          suffix="m³"
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="maxWeightKg"
          label={t('form.maxWeight')}
          suffix="kg"
          inputMode="decimal"
        />
      </Columns>
      <FormTextField
        control={control}
        name="maxStops"
        label={t('form.maxStops')}
        hint={t('form.limitsHint')}
        inputMode="numeric"
        returnKeyType="done"
      />
    </Card>
  );
}
