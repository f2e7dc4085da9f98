import {defineErrors} from '../../http/ApiError.ts';

export const customerApiErrors = defineErrors({booking_not_delivered: 422});
