import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import {FloatingButton} from '@/shared/ui/buttons/FloatingButton';
import {EmptyState} from '@/shared/ui/feedback/EmptyState';
import {NoResults} from '@/shared/ui/feedback/NoResults';
import {setFilterValues} from '../model/dayFilters';
import type {DayBookings} from '../model/useDayBookings';
import {ActiveFilters} from './ActiveFilters';
import {BookingCards} from './BookingCards';
import {BookingCardsSkeleton} from './BookingCardsSkeleton';
import {StatusChips} from './StatusChips';

export function DayContent({day}: {day: DayBookings}): ReactElement {
  const {t} = useTranslation('bookings');
  const navigation = useAppNavigation();
  const {date, filters, setFilters, hasFilters, query} = day;
  const newBookingAction = {
    icon: Plus,
    label: t('list.newBooking'),
    onPress: (): void => navigation.navigate('NewBooking', {date}),
  };

  if (!hasFilters && !query.isPlaceholderData && query.data?.items.length === 0) {
    return (
      <EmptyState
        icon={PackageOpen}
        title={t('list.emptyDayTitle')}
        message={t('list.emptyDayMessage')}
        action={newBookingAction}
      />
    );
  }

  return (
    <>
      <StatusChips
        counts={query.data?.statusCounts}
        selectedStatuses={filters.status ?? []}
        onChange={statuses => setFilters(setFilterValues(filters, 'status', statuses))}
      />
      {hasFilters && <ActiveFilters filters={filters} onChange={setFilters} />}
      {query.isPlaceholderData ? (
        <BookingCardsSkeleton isBelowFilters />
      ) : (
        <BookingCards
          key={JSON.stringify([date, filters])}
          query={query}
          selectionStore={day.selectionStore}
          emptyState={<NoResults onClear={() => setFilters({})} />}
          isBelowFilters
          hasFloatingButton
        />
      )}
      {!day.isSelecting && <FloatingButton {...newBookingAction} />}
    </>
  );
}
