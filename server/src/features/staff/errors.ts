import {defineErrors} from '../../http/ApiError.ts';

export const staffErrors = defineErrors({email_in_use: 422});
