import {xor} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '@/shared/ui/display/Card';
import {CardHeader} from '@/shared/ui/display/CardHeader';
import {Chip} from '@/shared/ui/inputs/Chip';
import {ChipGroup} from '@/shared/ui/inputs/ChipGroup';
import {DateTimeField} from '@/shared/ui/inputs/DateTimeField';
import {FieldFrame} from '@/shared/ui/inputs/FieldFrame';
import {Columns} from '@/shared/ui/layout/Columns';
import {WEEKDAY_NAMES} from '../model/formatVehicle';
import type {VehicleFormValues} from '../model/vehicleForm';

export function VehicleScheduleFields({
  control,
}: {
  control: Control<VehicleFormValues>;
}): ReactElement {
  const {t} = useTranslation('vehicles');
  const days = useController({control, name: 'schedule.days'});
  const start = useController({control, name: 'schedule.start', rules: {deps: 'schedule.end'}});
  const end = useController({control, name: 'schedule.end'});

  return (
    <Card>
      <CardHeader title={t('schedule')} />
      <FieldFrame label={t('form.days')} error={days.fieldState.error?.message}>
        <ChipGroup>
          {WEEKDAY_NAMES.map((name, index) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              isSelected={days.field.value.includes(index + 1)}
              onPress={() => days.field.onChange(xor(days.field.value, [index + 1]).sort())}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <Columns>
        <DateTimeField
          mode="time"
          label={t('form.start')}
          value={start.field.value}
          onChange={start.field.onChange}
        />
        <DateTimeField
          mode="time"
          label={t('form.end')}
          value={end.field.value}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
        />
      </Columns>
    </Card>
  );
}
