import {sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {bookingEvents} from './tables.ts';

/** Who makes a change, and when. `actorId` is a staff member or a driver, or null for another system. */
export interface ChangeContext {
  actorId: string | null;
  at: Date;
}

export type NewBookingEvent = Pick<
  typeof bookingEvents.$inferInsert,
  'bookingId' | 'type' | 'detail'
>;

export async function insertBookingEvents(
  database: Queryable,
  {actorId, at}: ChangeContext,
  events: NewBookingEvent[],
): Promise<void> {
  if (events.length === 0) {
    return;
  }
  await database.execute(sql`
    insert into ${bookingEvents} (booking_id, type, detail, actor_id, at)
    select "bookingId", type, coalesce(detail, '{}'), ${actorId}::uuid, ${at}::timestamptz
    from jsonb_to_recordset(${JSON.stringify(events)})
      as event ("bookingId" uuid, type booking_event_type, detail jsonb)`);
}
