import {defineErrors} from './ApiError.ts';

export const commonErrors = defineErrors({
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  https_required: 403,
  not_found: 404,
  stale_update: 409,
  payload_too_large: 413,
  validation_failed: 422,
  required: 422,
  invalid_value: 422,
  too_small: 422,
  too_big: 422,
  invalid_phone: 422,
  invalid_email: 422,
  no_road_nearby: 422,
  no_road_path: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  routing_unavailable: 503,
});

/** Returns `record`, or throws 404 if it is missing. */
export function requireRecord<Value>(
  record: Value | null | undefined,
  resourceName: string,
  id: string,
): Value {
  if (record === null || record === undefined) {
    throw commonErrors.create('not_found', `${resourceName} ${id} does not exist`);
  }
  return record;
}

/** Throws 409 unless `record`, read under a row lock, is still at `expectedUpdatedAt`. */
export function assertUnchanged(record: {updatedAt: Date}, expectedUpdatedAt: Date): void {
  if (record.updatedAt.getTime() !== expectedUpdatedAt.getTime()) {
    throw commonErrors.create(
      'stale_update',
      `updatedAt ${expectedUpdatedAt.toISOString()} is stale; the current value is ${record.updatedAt.toISOString()}`,
    );
  }
}
