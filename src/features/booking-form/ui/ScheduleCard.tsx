import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {Notice} from '@/shared/ui/feedback/Notice';
import {Chip} from '@/shared/ui/inputs/Chip';
import {ChipGroup} from '@/shared/ui/inputs/ChipGroup';
import {DateTimeField} from '@/shared/ui/inputs/DateTimeField';
import {FieldFrame} from '@/shared/ui/inputs/FieldFrame';
import {Columns} from '@/shared/ui/layout/Columns';
import type {BookingFormValues} from '../model/formValues';
import {hasWindowPassed, WINDOW_PRESETS} from '../model/timeWindow';
import {FormCard} from './FormCard';

const PRESET_NAMES = ['morning', 'afternoon', 'allDay'] as const;

export function ScheduleCard({editedBooking}: {editedBooking?: Booking}): ReactElement {
  const {t} = useTranslation('bookingForm');
  const {control, trigger} = useFormContext<BookingFormValues>();
  const {field: date, fieldState: dateState} = useController({control, name: 'deliveryDate'});
  const {field: start} = useController({control, name: 'windowStart'});
  const {field: end, fieldState: endState} = useController({control, name: 'windowEnd'});
  const leavesRoute = Boolean(editedBooking?.route) && editedBooking?.deliveryDate !== date.value;

  function changeWindow(windowStart: string, windowEnd: string): void {
    start.onChange(windowStart);
    end.onChange(windowEnd);
    void trigger('windowEnd');
  }

  return (
    <FormCard title={t('schedule.title')}>
      <DateTimeField
        isLabelHidden
        mode="date"
        label={t('schedule.date')}
        value={date.value}
        error={dateState.error?.message}
        onChange={date.onChange}
      />
      <FieldFrame isLabelHidden label={t('schedule.window')} error={endState.error?.message}>
        <Columns>
          <DateTimeField
            mode="time"
            label={t('schedule.from')}
            value={start.value}
            onChange={time => changeWindow(time, end.value)}
          />
          <DateTimeField
            mode="time"
            label={t('schedule.to')}
            value={end.value}
            onChange={time => changeWindow(start.value, time)}
          />
        </Columns>
      </FieldFrame>
      <ChipGroup>
        {PRESET_NAMES.map(name => {
          const {windowStart, windowEnd} = WINDOW_PRESETS[name];
          return (
            <Chip
              key={name}
              label={t(`schedule.presets.${name}`)}
              isSelected={windowStart === start.value && windowEnd === end.value}
              onPress={() => changeWindow(windowStart, windowEnd)}
            />
          );
        })}
      </ChipGroup>
      {!endState.error && hasWindowPassed(date.value, end.value) && (
        <Notice tone="warning" message={t('schedule.hasPassed')} />
      )}
      {leavesRoute && <Notice tone="warning" message={t('schedule.leavesRoute')} />}
    </FormCard>
  );
}
