export type BookingFormParams = {
  NewBooking: {date?: string; customerId?: string; sourceBookingId?: string} | undefined;
  EditBooking: {bookingId: string};
};
