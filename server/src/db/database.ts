import {DrizzleQueryError} from 'drizzle-orm';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from '../logger.ts';

const CASING = 'snake_case';
const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection starts with empty caches, which slows its first queries. */
const IDLE_CONNECTION_TIMEOUT_MS = 10 * 60_000;
/** Bounds how long a frozen or unreachable process keeps its locks. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & {$client: pg.Pool};
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For a query that runs the same inside and outside a transaction. */
export type Queryable = Database | Transaction;

/** Replaces Drizzle's pooled `transaction`, which never releases a connection whose BEGIN fails. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (action, config) => {
    const client = await pool.connect();
    const database = databasesByClient.get(client) ?? drizzle({client, casing: CASING});
    databasesByClient.set(client, database);
    try {
      return await database.transaction(action, config);
    } finally {
      client.release();
    }
  };
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // JIT compilation takes longer than any of these queries.
    // The default random_page_cost models a hard disk, and makes the planner scan whole tables.
    // With the default work_mem, a year's capacity report spills to disk.
    options: '-c jit=off -c random_page_cost=1.1 -c work_mem=32MB',
  });
  // Without these listeners, losing a connection ends the process.
  pool.on('error', error => logger.debug({err: error}, 'Idle database connection discarded'));
  pool.on('connect', client => {
    client.on('error', error => logger.warn({err: error}, 'Database connection lost'));
  });
  const database = drizzle({client: pool, casing: CASING});
  database.transaction = createTransactionRunner(pool);
  return database;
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
