import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {partition} from 'es-toolkit';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {insertBookingEvents} from '../bookings/insertBookingEvents.ts';
import {previewSms} from './previewSms.ts';
import {toSmsEvent} from './recordSmsOutcome.ts';
import type {SmsBatch, SmsPreview, SmsResult} from './schemas.ts';
import {enqueueSmsJobs} from './smsJob.ts';
import {smsLogs, type SmsLogRow} from './tables.ts';

type BatchColumns = Pick<SmsLogRow, 'batchId' | 'routeId' | 'createdBy' | 'createdAt'>;

function toNewLogs(
  previews: SmsPreview[],
  batchColumns: BatchColumns,
): (typeof smsLogs.$inferInsert)[] {
  return previews.flatMap(({stopId, message}) =>
    message
      ? {...batchColumns, ...message, stopId, status: message.failureReason ? 'failed' : 'queued'}
      : [],
  );
}

function toResults(previews: SmsPreview[], logs: SmsLogRow[]): SmsResult[] {
  return previews.map(({stopId, skipReason}) => {
    const log = logs.find(candidate => candidate.stopId === stopId);
    return log
      ? {...log, skipReason: null}
      : {stopId, status: 'skipped', failureReason: null, skipReason};
  });
}

/** Logs and queues the message of each stop. A retry with the same `id` returns the current results. */
export function queueSms(
  {database, smsGateway, jobQueue, clock}: Dependencies,
  actorId: string,
  routeId: string,
  {id: batchId = randomUUID(), ...draft}: SmsBatch,
): Promise<SmsResult[]> {
  return database.transaction(async transaction => {
    // Serialises concurrent retries, and keeps the bookings from being deleted before the insert.
    await lockAssignments(transaction);
    const now = clock.now();
    const previews = await previewSms(transaction, smsGateway, routeId, draft);
    const newLogs = toNewLogs(previews, {batchId, routeId, createdBy: actorId, createdAt: now});
    const existingLogs = await transaction
      .select()
      .from(smsLogs)
      .where(eq(smsLogs.batchId, batchId));
    if (existingLogs.length > 0 || newLogs.length === 0) {
      return toResults(previews, existingLogs);
    }

    const logs = await transaction.insert(smsLogs).values(newLogs).returning();
    const [queuedLogs, failedLogs] = partition(logs, log => log.status === 'queued');
    await insertBookingEvents(transaction, {actorId, at: now}, failedLogs.map(toSmsEvent));
    await enqueueSmsJobs(
      transaction,
      jobQueue,
      queuedLogs.map(log => log.id),
    );
    return toResults(previews, logs);
  });
}
