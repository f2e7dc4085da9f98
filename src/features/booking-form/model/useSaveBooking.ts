import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {isFinalStatus} from '@/entities/booking/bookingStatus';
import {getBookingQueryKey} from '@/entities/booking/useBooking';
import type {Booking, NewBooking, Quote} from '@/shared/api/generated/api.schemas';
import {createBooking, quoteBooking, updateBooking} from '@/shared/api/generated/booking-editor';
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
  const hasAttemptedCreation = useRef(false);

  async function createOnce(fields: NewBooking): Promise<Booking> {
    const isRetry = hasAttemptedCreation.current;
    hasAttemptedCreation.current = true;
    const created = await createBooking({...fields, id: newBookingId});
    // An attempt whose response was lost may have stored values that have been changed since.
    return isRetry ? updateBooking(created.id, {...fields, updatedAt: created.updatedAt}) : created;
  }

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
    return booking
      ? updateBooking(booking.id, {...fields, updatedAt: booking.updatedAt})
      : createOnce(fields);
  }

  return useMutation({
    mutationFn: saveBooking,
    onSuccess: saved => queryClient.setQueryData(getBookingQueryKey(saved.id), saved),
    meta: {changes: ['bookings', 'routes']},
  });
}
