import {commonErrors} from '../../http/commonErrors.ts';

/** Returns a conditionally required field, or throws 422 if it is absent. */
export function requireField<Fields, Field extends keyof Fields & string>(
  fields: Fields,
  field: Field,
): NonNullable<Fields[Field]> {
  const value = fields[field];
  if (value === null || value === undefined) {
    throw commonErrors.create('required', `${field} is required for this booking`, {field});
  }
  return value;
}
