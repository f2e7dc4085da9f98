import {defineErrors} from '../../http/ApiError.ts';

export const driverErrors = defineErrors({
  invalid_tfn: 422,
  invalid_abn: 422,
  invalid_bsb: 422,
  invalid_bank_account: 422,
  driver_has_work: 422,
});
