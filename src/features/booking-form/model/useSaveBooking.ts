import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {isFinalStatus} from '@/entities/booking/bookingStatus';
import {getBookingQueryKey} from '@/entities/booking/useBooking';
import type {Booking, Quote} from '@/shared/api/generated/api.schemas';
import {createBooking, quoteBooking, updateBooking} from '@/shared/api/generated/booking-editor';
import {useRetryableCreate} from '@/shared/forms/useRetryableCreate';
import {parseMoney} from '@/shared/lib/money';
import {useServices} from '@/shared/services/useServices';
import type {BookingFormValues} from './formValues';
import {toBookingFields, toQuoteRequest} from './requestBodies';

export type SavedBooking = Booking & {wasRemovedFromRoute?: boolean};

/** Edits `booking`, or creates a new one without it. */
export function useSaveBooking(
  booking: Booking | undefined,
  reviewedQuote: Quote | undefined,
): UseMutationResult<SavedBooking, Error, BookingFormValues> {
  const queryClient = useQueryClient();
  const {createId} = useServices();
  const [newBookingId] = useState(() => createId());
  const createRecord = useRetryableCreate();

  async function saveBooking(values: BookingFormValues): Promise<SavedBooking> {
    if (booking && isFinalStatus(booking.status)) {
      const {id, updatedAt} = booking;
      return updateBooking(id, {notes: values.notes, amount: parseMoney(values.amount), updatedAt});
    }
    // The default COD amount must be the rate as it is now, not as it was reviewed.
    const quote =
      reviewedQuote && values.paymentType !== 'cod'
        ? reviewedQuote
        : await quoteBooking({...toQuoteRequest(values), bookingId: booking?.id});
    const fields = toBookingFields(values, quote.amount);
    if (booking) {
      return updateBooking(booking.id, {...fields, updatedAt: booking.updatedAt});
    }
    return createRecord<SavedBooking>(updatedAt =>
      updatedAt
        ? updateBooking(newBookingId, {...fields, updatedAt})
        : createBooking({...fields, id: newBookingId}),
    );
  }

  return useMutation({
    mutationFn: saveBooking,
    onSuccess: saved => queryClient.setQueryData(getBookingQueryKey(saved.id), saved),
    meta: {changes: ['bookings', 'routes']},
  });
}
