import {randomBytes} from 'node:crypto';
import pg from 'pg';

/** The development database. Tests and benchmarks create temporary databases on the same server. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/runboard_dev';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runMaintenanceQuery(
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client(getSiblingDatabaseUrl('postgres'));
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(DEV_DATABASE_URL).host}: start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/runboard_dev`,
      {cause},
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const databaseName = getDatabaseName(DEV_DATABASE_URL);
  const {rowCount} = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Creates an empty database, or a copy of the one at `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseName = `runboard_temporary_${randomBytes(6).toString('hex')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(
    `create database ${databaseName} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  return getSiblingDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
