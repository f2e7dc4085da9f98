import {defineErrors} from '../../http/ApiError.ts';

export const authErrors = defineErrors({
  invalid_credentials: 401,
  account_disabled: 403,
  wrong_password: 422,
});
