export const bookingForm = {} as const;

export const bookingFormErrors = {} as const;
