import {and, eq, isNull} from 'drizzle-orm';
import {SmsError} from '../../adapters/sms/SmsGateway.ts';
import type {Dependencies} from '../../dependencies.ts';
import {recordSmsOutcome, type SmsOutcome} from './recordSmsOutcome.ts';
import {smsLogs, type SmsLogRow} from './tables.ts';

/** How long after queueing an unavailable carrier is still retried. */
const RETRY_PERIOD_MS = 10 * 60_000;

/** Returns false if another attempt has already claimed the submission. */
async function claimSubmission(
  {database, clock}: Dependencies,
  smsLogId: string,
): Promise<boolean> {
  const {rowCount} = await database
    .update(smsLogs)
    .set({submittedAt: clock.now()})
    .where(and(eq(smsLogs.id, smsLogId), isNull(smsLogs.submittedAt)));
  return rowCount === 1;
}

function isRetryable(error: unknown): boolean {
  return error instanceof SmsError && error.reason === 'carrier_unavailable';
}

/** A claim without an outcome means that a process ended mid-send, so the carrier may have the message. */
async function submitAtMostOnce(
  dependencies: Dependencies,
  smsLog: SmsLogRow,
): Promise<SmsOutcome> {
  const {database, smsGateway} = dependencies;
  if (smsLog.submittedAt) {
    return {status: 'failed', failureReason: 'unconfirmed'};
  }
  if (!smsGateway) {
    return {status: 'failed', failureReason: 'not_configured'};
  }
  await smsGateway.connect();
  if (!(await claimSubmission(dependencies, smsLog.id))) {
    throw new Error(`SmsLog ${smsLog.id} was claimed or deleted during this attempt`);
  }
  try {
    return {status: 'sent', providerId: await smsGateway.send(smsLog.to, smsLog.body)};
  } catch (error) {
    if (isRetryable(error)) {
      await database.update(smsLogs).set({submittedAt: null}).where(eq(smsLogs.id, smsLog.id));
    }
    throw error;
  }
}

/** Sends a queued message and records the outcome. Throws if the job must run again, which is always safe. */
export async function deliverSms(dependencies: Dependencies, smsLogId: string): Promise<void> {
  const {database, clock, logger} = dependencies;
  const [smsLog] = await database.select().from(smsLogs).where(eq(smsLogs.id, smsLogId));
  if (smsLog?.status !== 'queued') {
    return;
  }
  try {
    await recordSmsOutcome(dependencies, smsLog, await submitAtMostOnce(dependencies, smsLog));
  } catch (error) {
    const ageMs = clock.now().getTime() - smsLog.createdAt.getTime();
    if (!(error instanceof SmsError) || (isRetryable(error) && ageMs < RETRY_PERIOD_MS)) {
      throw error;
    }
    logger.warn({err: error, smsLogId}, 'SMS failed');
    await recordSmsOutcome(dependencies, smsLog, {status: 'failed', failureReason: error.reason});
  }
}
