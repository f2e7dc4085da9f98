import {sql} from 'drizzle-orm';
import type {Queryable} from '../db/database.ts';

export const EVENT_CHANNEL = 'runboard_events';

/** `staff` is every staff member. The others are one person's sockets. */
export type Audience = 'staff' | `${'staff' | 'driver' | 'customer'}:${string}`;

export interface ServerEvent {
  type: string;
  [property: string]: unknown;
}

export interface EventEnvelope {
  audiences: Audience[];
  event: ServerEvent;
}

/** Sends `payload` (at most 7,999 bytes as JSON) to every server process when the transaction commits. */
export async function sendNotification(
  database: Queryable,
  channel: string,
  payload: unknown,
): Promise<void> {
  await database.execute(sql`select pg_notify(${channel}, ${JSON.stringify(payload)})`);
}

/** Sends `event` to the sockets of `audiences`, on every server process, when the transaction commits. */
export async function publishEvent(
  database: Queryable,
  audiences: Audience[],
  event: ServerEvent,
): Promise<void> {
  await sendNotification(database, EVENT_CHANNEL, {audiences, event} satisfies EventEnvelope);
}
