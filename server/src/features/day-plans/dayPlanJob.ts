import {and, eq, sql} from 'drizzle-orm';
import {fromDrizzle, type PgBoss} from 'pg-boss';
import type {Database, Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toApiError} from '../../http/problemHandler.ts';
import {startPeriodicTask} from '../../jobs/startPeriodicTask.ts';
import {sendNotification} from '../../realtime/publishEvent.ts';
import type {StopFunction} from '../Feature.ts';
import {planDay} from './planDay.ts';
import {loadPlanInputs} from './planInputs.ts';
import type {NewDayPlan} from './schemas.ts';
import {dayPlans} from './tables.ts';

const QUEUE_NAME = 'day-plan';
const QUEUED_CHANNEL = 'runboard_day_plan_queued';
const PROGRESS_INTERVAL_MS = 250;

type DayPlanJob = Required<NewDayPlan>;

/** Queues `job`, and wakes the workers when `transaction` commits. */
export async function enqueueDayPlan(
  transaction: Transaction,
  jobQueue: PgBoss,
  job: DayPlanJob,
): Promise<void> {
  await jobQueue.send(QUEUE_NAME, job, {db: fromDrizzle(transaction, sql)});
  await sendNotification(transaction, QUEUED_CHANNEL, null);
}

/** Returns false if the plan was cancelled or has already finished. */
async function updateRunningPlan(
  database: Database,
  id: string,
  values: Partial<typeof dayPlans.$inferInsert>,
): Promise<boolean> {
  const {rowCount} = await database
    .update(dayPlans)
    .set(values)
    .where(and(eq(dayPlans.id, id), eq(dayPlans.status, 'running')));
  return rowCount === 1;
}

async function runJob(
  dependencies: Dependencies,
  job: DayPlanJob,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const {database, logger, backgroundRoutingEngine} = dependencies;
  const cancellation = new AbortController();
  const signal = AbortSignal.any([cancellation.signal, shutdownSignal]);
  let progress = 0;

  async function saveProgress(): Promise<void> {
    if (!(await updateRunningPlan(database, job.id, {progress}))) {
      cancellation.abort();
    }
  }

  const stopSavingProgress = startPeriodicTask(
    {name: 'saveDayPlanProgress', intervalMs: PROGRESS_INTERVAL_MS, run: saveProgress},
    logger,
  );
  try {
    const preview = await planDay(
      {...dependencies, routingEngine: backgroundRoutingEngine},
      await loadPlanInputs(dependencies, job),
      {
        signal,
        onProgress(fraction) {
          progress = fraction;
        },
      },
    );
    await updateRunningPlan(database, job.id, {status: 'ready', progress: 1, preview});
  } catch (error) {
    if (!signal.aborted) {
      logger.error({err: error, dayPlanId: job.id}, 'Day plan failed');
    }
    await updateRunningPlan(database, job.id, {
      status: 'failed',
      errorCode: toApiError(error).code,
    });
  } finally {
    await stopSavingProgress();
  }
}

export async function startDayPlanWorker(dependencies: Dependencies): Promise<StopFunction> {
  const {jobQueue, notifications} = dependencies;
  const shutdown = new AbortController();
  // The heartbeat hands the job to another process if this one dies.
  await jobQueue.createQueue(QUEUE_NAME, {heartbeatSeconds: 30, deleteAfterSeconds: 3600});
  const workerId = await jobQueue.work<DayPlanJob>(
    QUEUE_NAME,
    {pollingIntervalSeconds: 0.5},
    async jobs => {
      for (const job of jobs) {
        await runJob(dependencies, job.data, shutdown.signal);
      }
    },
  );
  await notifications.subscribe(QUEUED_CHANNEL, () => jobQueue.notifyWorker(workerId));
  return () => shutdown.abort();
}
