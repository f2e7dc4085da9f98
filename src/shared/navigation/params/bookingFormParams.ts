export type BookingFormParams = {
  /** `sourceBookingId` prefills the form from that booking, for Book again. */
  NewBooking: {date?: string; customerId?: string; sourceBookingId?: string} | undefined;
  EditBooking: {bookingId: string};
};
