import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {ApiError} from '../api/ApiError';
import {getErrorCodeMessage} from '../api/getErrorMessage';

/** Shows the server's field errors on the fields of the same name, and returns those names. */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): Path<Values>[] {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  const fieldNames: Path<Values>[] = [];
  for (const {field, code} of fieldErrors) {
    const fieldName = field as Path<Values>;
    if (field !== '' && form.getValues(fieldName) !== undefined) {
      form.setError(fieldName, {type: 'server', message: getErrorCodeMessage(code)});
      fieldNames.push(fieldName);
    }
  }
  return fieldNames;
}
