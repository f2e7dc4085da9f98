import {defineErrors} from '../../http/ApiError.ts';

export const dayPlanErrors = defineErrors({
  plan_outdated: 409,
  plan_needs_depot: 422,
  plan_not_ready: 422,
  plan_too_large: 422,
  vehicle_not_free: 422,
});
