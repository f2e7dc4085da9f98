import {i18n} from '../i18n/i18n';
import {ApiError, type ErrorCode} from './ApiError';

/** A code from a newer server gets the general message. */
export function getErrorCodeMessage(code: ErrorCode): string {
  return i18n.t([`errors:${code}`, 'errors:internal_error']);
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(error instanceof ApiError ? error.code : 'internal_error');
}
