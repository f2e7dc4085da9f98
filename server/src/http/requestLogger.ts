import type {Request, RequestHandler, Response} from 'express';
import {pinoHttp} from 'pino-http';
import {serializeError, type Logger} from '../logger.ts';

/** Logs the method, path and status. Headers, query strings and bodies can hold tokens and personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({method: request.method, path: request.path}),
      res: (response: Response) => ({status: response.statusCode}),
      err: serializeError,
    },
  });
}
