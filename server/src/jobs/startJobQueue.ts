import {PgBoss} from 'pg-boss';
import type {Database} from '../db/database.ts';
import type {Logger} from '../logger.ts';

/** How often the jobs of a dead process are looked for. */
const SUPERVISION_INTERVAL_SECONDS = 10;

/** Starts pg-boss on the server's connection pool. Each feature creates its own queues. */
export async function startJobQueue(database: Database, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    db: {executeSql: (text, values) => database.$client.query(text, values)},
    schedule: false,
    superviseIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
  });
  // pg-boss emits plain objects, of which the log's error serialiser keeps nothing.
  jobQueue.on('error', ({message}) => logger.error({reason: message}, 'Job queue failed'));
  return jobQueue.start();
}
