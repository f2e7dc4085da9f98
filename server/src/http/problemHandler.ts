import {STATUS_CODES} from 'node:http';
import type {ErrorRequestHandler} from 'express';
import {RoutingError} from '../adapters/routing/RoutingEngine.ts';
import {isDatabaseUnavailable} from '../db/isDatabaseUnavailable.ts';
import type {Logger} from '../logger.ts';
import {ApiError} from './ApiError.ts';
import {commonErrors} from './commonErrors.ts';

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof RoutingError) {
    return commonErrors.create(error.code, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return commonErrors.create('database_unavailable', 'The database did not answer');
  }
  // Express and its body parser set `status`. Their messages can quote the request, so they are not passed on.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) {
    return commonErrors.create('not_found', 'The stored file is missing');
  }
  if (status === 413) {
    return commonErrors.create('payload_too_large', 'The request body exceeds the size limit');
  }
  if (status >= 400 && status < 500) {
    return commonErrors.create('malformed_request', 'The request URL or body could not be parsed');
  }
  return commonErrors.create('internal_error', 'Unexpected server error');
}

export function createProblemHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const {status, code, message, errors, extensions} = toApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) {
      logger.error({err: error, method: request.method, path: request.path}, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({
        ...extensions,
        type: 'about:blank',
        title: STATUS_CODES[status],
        status,
        code,
        detail: message,
        errors,
      });
  };
}
