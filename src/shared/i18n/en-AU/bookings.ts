export const bookings = {} as const;

export const bookingErrors = {
  capacity_exceeded: 'That is more than the vehicle can take.',
  delivered_at_in_future: 'The delivery time can’t be in the future.',
  driver_unavailable: 'That driver has been removed. Choose another.',
  failed_reason_required: 'Choose why it failed.',
} as const;
