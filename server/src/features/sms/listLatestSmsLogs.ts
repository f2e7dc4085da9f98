import {desc, eq} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {smsLogs, type SmsLogRow} from './tables.ts';

/** Returns the newest log of each stop of a route. */
export function listLatestSmsLogs(database: Queryable, routeId: string): Promise<SmsLogRow[]> {
  return database
    .selectDistinctOn([smsLogs.stopId])
    .from(smsLogs)
    .where(eq(smsLogs.routeId, routeId))
    .orderBy(smsLogs.stopId, desc(smsLogs.sequenceNumber));
}
