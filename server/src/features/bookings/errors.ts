import {defineErrors} from '../../http/ApiError.ts';

export const bookingErrors = defineErrors({
  capacity_exceeded: 422,
  delivered_at_in_future: 422,
  driver_unavailable: 422,
  failed_reason_required: 422,
});
