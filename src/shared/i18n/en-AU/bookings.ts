export const bookings = {} as const;

export const bookingErrors = {} as const;
