import {defineErrors} from '../../http/ApiError.ts';

export const bookingEditorErrors = defineErrors({
  customer_not_found: 422,
  warehouse_not_set: 422,
  window_too_short: 422,
  rate_too_high: 422,
  booking_final: 422,
  booking_in_transit: 422,
});
