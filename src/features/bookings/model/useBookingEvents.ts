import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {BookingEvent} from '@/shared/api/generated/api.schemas';
import {listBookingEvents} from '@/shared/api/generated/bookings';

/** Queries the booking's timeline, newest event first. */
export function useBookingEvents(bookingId: string): UseQueryResult<BookingEvent[]> {
  return useQuery({
    queryKey: ['bookingEvents', bookingId],
    queryFn: async ({signal}) => (await listBookingEvents(bookingId, {signal})).items.reverse(),
    staleTime: 0,
    meta: {dependsOn: ['bookings', 'routes'], isPersisted: true},
  });
}
