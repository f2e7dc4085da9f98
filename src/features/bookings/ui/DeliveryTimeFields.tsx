import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getToday, toBusinessDate, toBusinessTime, toInstant} from '@/shared/lib/businessTime';
import {DateTimeField} from '@/shared/ui/inputs/DateTimeField';
import type {StatusForm} from '../model/useStatusForm';

export function DeliveryTimeFields({form}: {form: StatusForm}): ReactElement {
  const {t} = useTranslation('bookings');
  const deliveredAt = form.draft.deliveredAt ?? Date.now();
  const date = toBusinessDate(deliveredAt);
  const time = toBusinessTime(deliveredAt);
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('status.deliveredDate')}
        value={date}
        maximumDate={getToday()}
        onChange={newDate => form.updateDraft({deliveredAt: toInstant(newDate, time)})}
      />
      <DateTimeField
        mode="time"
        label={t('status.deliveredTime')}
        value={time}
        error={form.fieldError}
        onChange={newTime => form.updateDraft({deliveredAt: toInstant(date, newTime)})}
      />
    </>
  );
}
