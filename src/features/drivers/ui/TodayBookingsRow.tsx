import Package from 'lucide-react-native/icons/package';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {sumStatusCounts, UNFINISHED_STATUSES} from '@/entities/booking/bookingStatus';
import {useBookingList} from '@/entities/booking/useBookingList';
import type {DriverSummary, StatusCounts} from '@/shared/api/generated/api.schemas';
import {useToday} from '@/shared/lib/useToday';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {ListRow} from '@/shared/ui/display/ListRow';

export function TodayBookingsRow({driver}: {driver: DriverSummary}): ReactElement {
  const {t} = useTranslation('drivers');
  const navigation = useAppNavigation();
  const filters = {driverId: [driver.id], date: useToday()};
  const statusCounts = useBookingList(filters).data?.statusCounts;
  const title = t('profile.todayBookings');

  function describeProgress(counts: StatusCounts): string {
    const bookingCount = sumStatusCounts(counts);
    const finishedCount = bookingCount - sumStatusCounts(counts, UNFINISHED_STATUSES);
    return bookingCount === 0
      ? t('profile.nothingToday')
      : t('profile.todayProgress', {finishedCount, bookingCount});
  }

  return (
    <ListRow
      icon={Package}
      title={title}
      subtitle={statusCounts && describeProgress(statusCounts)}
      onPress={() => navigation.navigate('BookingList', {title, subtitle: driver.name, filters})}
    />
  );
}
