import {defineErrors} from '../../http/ApiError.ts';

export const rateCardErrors = defineErrors({rate_card_in_use: 422});
