import {getViolatedConstraint} from '../../db/database.ts';
import {defineErrors} from '../../http/ApiError.ts';

export const staffErrors = defineErrors({email_in_use: 422, last_administrator: 422});

/** Rethrows the `error` of a write to `staff_users`, with a duplicate email as a field error. */
export function rethrowStaffWriteError(error: unknown): never {
  if (getViolatedConstraint(error) === 'staff_users_email_unique') {
    throw staffErrors.create('email_in_use', 'email belongs to another account', {field: 'email'});
  }
  throw error;
}
