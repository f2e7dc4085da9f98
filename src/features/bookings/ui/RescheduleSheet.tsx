import {range} from 'es-toolkit';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Route from 'lucide-react-native/icons/route';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatBookingDate} from '@/entities/booking/formatBooking';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {rescheduleBookings} from '@/shared/api/generated/bookings';
import {addDays} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {useToday} from '@/shared/lib/useToday';
import {Button} from '@/shared/ui/buttons/Button';
import {ErrorNotice} from '@/shared/ui/feedback/ErrorNotice';
import {Notice} from '@/shared/ui/feedback/Notice';
import {Chip} from '@/shared/ui/inputs/Chip';
import {ChipGroup} from '@/shared/ui/inputs/ChipGroup';
import {DateTimeField} from '@/shared/ui/inputs/DateTimeField';
import {Sheet} from '@/shared/ui/sheets/Sheet';
import {formatSubject} from '../model/bookingSummary';
import type {ActionSheetProps} from '../model/useBookingActions';
import {useBulkMutation} from '../model/useBulkMutation';

const PRESET_DAY_COUNT = 3;

/** Returns the day after the first booking's date, or today if that day has passed. */
function suggestDate([booking]: Booking[], today: string): string {
  const nextDate = addDays(booking?.deliveryDate ?? today, 1);
  return nextDate < today ? today : nextDate;
}

export function RescheduleSheet(sheet: ActionSheetProps): ReactElement {
  const {t} = useTranslation(['bookings', 'common']);
  const today = useToday();
  const [deliveryDate, setDeliveryDate] = useState(() => suggestDate(sheet.bookings, today));
  const mutation = useBulkMutation(sheet, bookingIds =>
    rescheduleBookings({bookingIds, deliveryDate}),
  );
  const presetDates = range(PRESET_DAY_COUNT).map(dayCount => addDays(today, dayCount));
  const presetLabels = [t('common:today'), t('reschedule.tomorrow')];

  return (
    <Sheet
      isVisible={sheet.isVisible}
      onClose={sheet.onClose}
      icon={CalendarClock}
      title={t('reschedule.title', {subject: formatSubject(sheet.bookings)})}
      subtitle={t('reschedule.subtitle')}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            label={t('reschedule.confirm', {date: formatBookingDate(deliveryDate)})}
            isLoading={mutation.isPending}
            onPress={mutation.mutate}
          />
        </>
      }>
      <DateTimeField
        mode="date"
        label={t('reschedule.date')}
        hint={deliveryDate < today ? t('reschedule.pastDate') : undefined}
        value={deliveryDate}
        onChange={setDeliveryDate}
      />
      <ChipGroup>
        {presetDates.map((date, index) => (
          <Chip
            key={date}
            label={presetLabels[index] ?? formatDate(date, 'short')}
            isSelected={date === deliveryDate}
            onPress={() => setDeliveryDate(date)}
          />
        ))}
      </ChipGroup>
      {sheet.bookings.some(booking => booking.route) && (
        <Notice tone="information" icon={Route} message={t('reschedule.leavesRoute')} />
      )}
    </Sheet>
  );
}
