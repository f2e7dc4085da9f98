import {
  skipToken,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {maxBy} from 'es-toolkit';
import type {Booking, BookingPage} from '@/shared/api/generated/api.schemas';
import {getBooking} from '@/shared/api/generated/bookings';
import {BOOKING_LIST_QUERY_KEY} from './useBookingList';

export function getBookingQueryKey(bookingId: string | null): unknown[] {
  return ['booking', bookingId];
}

/** Returns the newest copy of the booking in any cached list. */
function findListedBooking(
  queryClient: QueryClient,
  bookingId: string | null,
): {booking: Booking; dataUpdatedAt: number} | undefined {
  const listQueries = queryClient.getQueryCache().findAll({queryKey: [BOOKING_LIST_QUERY_KEY]});
  const copies = listQueries.flatMap(({queryKey, state: {dataUpdatedAt}}) => {
    const pages = queryClient.getQueryData<InfiniteData<BookingPage>>(queryKey)?.pages ?? [];
    const booking = pages.flatMap(page => page.items).find(({id}) => id === bookingId);
    return booking ? {booking, dataUpdatedAt} : [];
  });
  return maxBy(copies, copy => copy.dataUpdatedAt);
}

/** Starts from a listed copy of the booking, so that it opens at once and offline. */
export function useBooking(bookingId: string | null): UseQueryResult<Booking> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getBookingQueryKey(bookingId),
    queryFn: bookingId === null ? skipToken : ({signal}) => getBooking(bookingId, {signal}),
    initialData: () => findListedBooking(queryClient, bookingId)?.booking,
    initialDataUpdatedAt: () => findListedBooking(queryClient, bookingId)?.dataUpdatedAt,
    staleTime: 0,
    meta: {dependsOn: ['bookings', 'routes', 'customers', 'drivers'], isPersisted: true},
  });
}
