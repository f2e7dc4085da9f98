import {defineErrors} from '../../http/ApiError.ts';

export const reportErrors = defineErrors({range_reversed: 422, range_too_long: 422});
