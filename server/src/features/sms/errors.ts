import {defineErrors} from '../../http/ApiError.ts';

export const smsErrors = defineErrors({
  sms_stop_not_found: 422,
  sms_too_long: 422,
  unknown_placeholder: 422,
});
