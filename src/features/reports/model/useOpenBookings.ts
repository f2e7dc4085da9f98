import {createContext, useContext} from 'react';
import {joinParts} from '@/shared/lib/text';
import {useAppNavigation} from '@/shared/navigation/paramLists';
import type {BookingFilters} from '@/shared/navigation/params/bookingParams';
import {formatRange, type DateRange} from './dateRange';
import type {BookingLink} from './rowLinks';

interface ReportScope {
  title: string;
  /** Selects every booking that the report covers. */
  filters: BookingFilters & DateRange;
}

export const ReportScopeContext = createContext<ReportScope | null>(null);

/** Returns a function that lists the bookings behind a row or figure of the enclosing report. */
export function useOpenBookings(): (link: BookingLink) => void {
  const navigation = useAppNavigation();
  const scope = useContext(ReportScopeContext);
  if (!scope) {
    throw new Error('useOpenBookings was called outside ReportScopeContext');
  }
  return link => {
    const filters = {...scope.filters, ...link.filters};
    const rangeLabel = formatRange(filters);
    navigation.navigate('BookingList', {
      title: link.label,
      subtitle: joinParts(scope.title, rangeLabel !== link.label && rangeLabel),
      filters,
    });
  };
}
