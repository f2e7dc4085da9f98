import {PgBoss} from 'pg-boss';
import type {Database} from '../db/database.ts';
import type {Logger} from '../logger.ts';

/** Starts pg-boss on the server's connection pool. Each feature creates its own queues. */
export async function startJobQueue(database: Database, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    db: {executeSql: (text, values) => database.$client.query(text, values)},
    schedule: false,
  });
  jobQueue.on('error', error => logger.error({err: error}, 'Job queue failed'));
  return jobQueue.start();
}
