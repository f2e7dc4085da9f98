import {defineErrors} from '../../http/ApiError.ts';

export const customerErrors = defineErrors({rate_card_required: 422, rate_card_not_found: 422});
