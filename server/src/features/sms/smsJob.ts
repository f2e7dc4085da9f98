import {sql} from 'drizzle-orm';
import {fromDrizzle, type Job, type JobResult, type PgBoss} from 'pg-boss';
import type {Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {sendNotification} from '../../realtime/publishEvent.ts';
import {deliverSms} from './deliverSms.ts';

const QUEUE_NAME = 'sms';
const QUEUED_CHANNEL = 'runboard_sms_queued';
/** The messages that await the carrier's response at one time. */
const WINDOW_SIZE = 8;

interface SmsJob {
  smsLogId: string;
}

/** Queues one job per message, and wakes the workers when `transaction` commits. */
export async function enqueueSmsJobs(
  transaction: Transaction,
  jobQueue: PgBoss,
  smsLogIds: string[],
): Promise<void> {
  if (smsLogIds.length === 0) {
    return;
  }
  const jobs = smsLogIds.map(smsLogId => ({data: {smsLogId} satisfies SmsJob}));
  await jobQueue.insert(QUEUE_NAME, jobs, {db: fromDrizzle(transaction, sql)});
  await sendNotification(transaction, QUEUED_CHANNEL, null);
}

async function runJob(dependencies: Dependencies, {id, data}: Job<SmsJob>): Promise<JobResult> {
  try {
    await deliverSms(dependencies, data.smsLogId);
    return {id, status: 'completed'};
  } catch (error) {
    dependencies.logger.warn({err: error, smsLogId: data.smsLogId}, 'SMS job will be retried');
    return {id, status: 'failed'};
  }
}

export async function startSmsWorker(dependencies: Dependencies): Promise<void> {
  const {jobQueue, notifications} = dependencies;
  await jobQueue.createQueue(QUEUE_NAME, {
    // `deliverSms` ends the retries by elapsed time, well before this limit.
    retryLimit: 1000,
    retryDelay: 1,
    retryBackoff: true,
    retryDelayMax: 30,
    // Releases the jobs of a process that has died.
    heartbeatSeconds: 30,
  });
  const workerId = await jobQueue.work(
    QUEUE_NAME,
    {batchSize: WINDOW_SIZE, burstWhenBatchFull: true, perJobResults: true},
    (jobs: Job<SmsJob>[]) => Promise.all(jobs.map(job => runJob(dependencies, job))),
  );
  await notifications.subscribe(QUEUED_CHANNEL, () => jobQueue.notifyWorker(workerId));
}
