import type {ReactElement} from 'react';
import {useBooking} from '@/entities/booking/useBooking';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {LoadingScreen} from '@/shared/ui/layout/LoadingScreen';

interface BookingLoaderProps {
  title: string;
  bookingId: string;
  children: (booking: Booking) => ReactElement;
}

export function BookingLoader({title, bookingId, children}: BookingLoaderProps): ReactElement {
  const query = useBooking(bookingId);
  if (!query.data) {
    return <LoadingScreen title={title} leading="close" query={query} />;
  }
  return children(query.data);
}
