import {defineErrors} from '../../http/ApiError.ts';

export const vehicleErrors = defineErrors({
  invalid_rego: 422,
  invalid_schedule: 422,
  rego_in_use: 422,
  driver_has_vehicle: 422,
  vehicle_driver_removed: 422,
  vehicle_has_bookings: 422,
});
