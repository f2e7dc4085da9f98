import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';
import {pino, type DestinationStream, type Logger} from 'pino';

export type {Logger};

/** Copies only safe fields: database errors carry query parameters and row values. */
export function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return {type: 'DrizzleQueryError', query: error.query, cause: serializeError(error.cause)};
  }
  if (error instanceof pg.DatabaseError) {
    const {code, table, column, constraint} = error;
    const isDataException = code?.startsWith('22');
    return {
      type: 'DatabaseError',
      code,
      table,
      column,
      constraint,
      message: isDataException ? error.routine : error.message,
    };
  }
  if (error instanceof Error) {
    const cause = error.cause === undefined ? undefined : serializeError(error.cause);
    return {type: error.name, message: error.message, stack: error.stack, cause};
  }
  return {type: typeof error};
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {err: serializeError},
      redact: ['*.password', '*.token', '*.tfn', '*.bankAccount', '*.headers.authorization'],
    },
    destination,
  );
}
