import {DrizzleQueryError} from 'drizzle-orm';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from '../logger.ts';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & {$client: pg.Pool};
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For a query that runs the same inside and outside a transaction. */
export type Queryable = Database | Transaction;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any of these queries.
    // The default random_page_cost models a hard disk, and makes the planner scan whole tables.
    options: '-c jit=off -c random_page_cost=1.1',
  });
  // Without these listeners, losing a connection ends the process.
  pool.on('error', error => logger.debug({err: error}, 'Idle database connection discarded'));
  pool.on('connect', client => {
    client.on('error', error => logger.warn({err: error}, 'Database connection lost'));
  });
  return drizzle({client: pool, casing: 'snake_case'});
}

/** Returns the first row of a query that always has one, such as INSERT ... RETURNING. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('Expected at least 1 row, received 0');
  }
  return row;
}

/** Returns the name of the constraint that `error` violated, if it is such an error. */
export function getViolatedConstraint(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}
