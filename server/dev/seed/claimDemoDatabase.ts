import pg from 'pg';

/** Marks an empty database with the `demo` schema, and throws for one that has tables but no such mark. */
export async function claimDemoDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const {rowCount} = await client.query(
      "select from pg_tables where schemaname = 'public' and to_regnamespace('demo') is null",
    );
    if (rowCount !== 0) {
      throw new Error(
        `Database ${client.database} was not seeded by the demo: set DATABASE_URL to a new or empty database`,
      );
    }
    await client.query('create schema if not exists demo');
  } finally {
    await client.end();
  }
}
