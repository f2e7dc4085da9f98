import {isEqual, pickBy} from 'es-toolkit';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import type {Booking} from '@/shared/api/generated/api.schemas';
import {getBooking} from '@/shared/api/generated/bookings';
import {toFormValues, type BookingFormValues} from './formValues';

interface EditedBooking {
  /** The version that the form is based on. A live update does not replace it, so a conflict is detected. */
  booking: Booking | undefined;
  /** Loads the current version, and keeps the fields that were changed in the form. */
  reloadBooking: () => Promise<void>;
}

export function useEditedBooking(
  form: UseFormReturn<BookingFormValues>,
  initialBooking: Booking | undefined,
): EditedBooking {
  const [booking, setBooking] = useState(initialBooking);

  async function reloadBooking(): Promise<void> {
    if (!booking) {
      return;
    }
    const currentBooking = await getBooking(booking.id);
    const baseValues = toFormValues(booking);
    const currentValues = toFormValues(currentBooking);
    const edits = pickBy(form.getValues(), (value, field) => !isEqual(value, baseValues[field]));
    form.reset(currentValues);
    form.reset({...currentValues, ...edits}, {keepDefaultValues: true});
    setBooking(currentBooking);
  }

  return {booking, reloadBooking};
}
