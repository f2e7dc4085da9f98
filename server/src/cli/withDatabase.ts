import {environmentSchema, parseEnvironment} from '../config.ts';
import {createDatabase, type Database} from '../db/database.ts';
import {migrateDatabase} from '../db/migrateDatabase.ts';
import {createLogger} from '../logger.ts';

/** Migrates the database at DATABASE_URL, runs `action` on it and closes it. */
export async function withDatabase(
  action: (database: Database) => Promise<void> | void,
): Promise<void> {
  const {DATABASE_URL} = parseEnvironment(environmentSchema.pick({DATABASE_URL: true}));
  await migrateDatabase(DATABASE_URL);
  const database = createDatabase(DATABASE_URL, createLogger('error'));
  try {
    await action(database);
  } finally {
    await database.$client.end();
  }
}
