import {defineErrors} from '../../http/ApiError.ts';

export const placeErrors = defineErrors({addresses_not_imported: 422});
