import {defineErrors} from '../../http/ApiError.ts';

export const driverApiErrors = defineErrors({invalid_transition: 422});
