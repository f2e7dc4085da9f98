import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, and shutdown. */
const UNAVAILABLE_SQL_STATE = /^(08|53|57P)/;
const NETWORK_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EHOSTUNREACH|ETIMEDOUT)$/;
/** node-postgres gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|is not queryable$|when trying to connect$/;

/** Returns true if `error` means that PostgreSQL could not serve a query, rather than that it refused one. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQL_STATE.test(cause.code ?? '');
  }
  if (!(cause instanceof Error)) {
    return false;
  }
  return 'code' in cause
    ? NETWORK_ERROR_CODE.test(String(cause.code))
    : CONNECTION_ERROR_MESSAGE.test(cause.message);
}
