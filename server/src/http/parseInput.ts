import type {z} from 'zod';
import {ApiError, type FieldError} from './ApiError.ts';

/** A refinement names its own code with `{params: {code}}`. */
function getIssueCode(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom' && typeof issue.params?.code === 'string') {
    return issue.params.code;
  }
  if (issue.input === undefined || issue.input === '') {
    return 'required';
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return 'invalid_email';
  }
  return issue.code === 'too_small' || issue.code === 'too_big' ? issue.code : 'invalid_value';
}

/** Returns the parsed `input`, or throws 422 with one entry per invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, {reportInput: true});
  if (result.success) {
    return result.data;
  }
  const errors: FieldError[] = result.error.issues.map(issue => ({
    field: issue.path.join('.'),
    code: getIssueCode(issue),
    detail: issue.message,
  }));
  const detail = errors
    .slice(0, 3)
    .map(error => `${error.field || 'request'}: ${error.detail}`)
    .join('; ');
  throw new ApiError({status: 422, code: 'validation_failed', detail, errors});
}
