import {intersection, xor} from 'es-toolkit';
import {useState} from 'react';
import {useBookingList, type BookingListQuery} from '@/entities/booking/useBookingList';
import {getErrorCodeMessage} from '@/shared/api/getErrorMessage';
import {showToast} from '@/shared/ui/feedback/toastStore';

const MAX_BOOKING_COUNT = 200;

export interface BookingPicker {
  query: BookingListQuery;
  /** Omits a booking that has left the list, such as one that a colleague has routed. */
  selectedIds: string[];
  toggleBooking: (bookingId: string) => void;
}

/** Selects among the unrouted bookings of `date`. */
export function useBookingPicker(date: string): BookingPicker {
  const query = useBookingList({
    date,
    isUnrouted: true,
    status: ['pending', 'assigned', 'in_transit'],
  });
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const selectedIds = intersection(chosenIds, query.data?.items.map(booking => booking.id) ?? []);

  function toggleBooking(bookingId: string): void {
    const nextIds = xor(selectedIds, [bookingId]);
    if (nextIds.length > MAX_BOOKING_COUNT) {
      showToast(getErrorCodeMessage('route_too_large'), {isError: true});
      return;
    }
    setChosenIds(nextIds);
  }

  return {query, selectedIds, toggleBooking};
}
