import {defineErrors} from '../../http/ApiError.ts';

export const chatErrors = defineErrors({
  empty_message: 422,
  recipient_inactive: 422,
  unknown_attachment: 422,
});
