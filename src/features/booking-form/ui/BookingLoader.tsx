import type {ReactElement} from 'react';
import {useBooking} from '@/entities/booking/useBooking';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {LoadFailure} from '@/shared/ui/feedback/LoadFailure';
import {SectionsSkeleton} from '@/shared/ui/feedback/SectionsSkeleton';
import {Screen} from '@/shared/ui/layout/Screen';

interface BookingLoaderProps {
  title: string;
  bookingId: string;
  children: (booking: Booking) => ReactElement;
}

/** Shows a screen of its own until the booking that prefills the form has loaded. */
export function BookingLoader({title, bookingId, children}: BookingLoaderProps): ReactElement {
  const {data: booking, error, refetch} = useBooking(bookingId);
  if (booking) {
    return children(booking);
  }
  return (
    <Screen title={title} leading="close">
      {error ? <LoadFailure error={error} onRetry={() => void refetch()} /> : <SectionsSkeleton />}
    </Screen>
  );
}
