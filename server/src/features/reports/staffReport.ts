import {and, eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import {bookingEvents, bookings} from '../bookings/tables.ts';
import {staffUsers} from '../staff/tables.ts';
import {aggregateMeasures} from './aggregateMeasures.ts';
import {defineReport, type SheetColumns} from './defineReport.ts';
import {countWhere, isInRange} from './measures.ts';
import {labelRows} from './reportRows.ts';
import {createRowsSchema} from './schemas.ts';

const measuresSchema = z.object({
  created: z.int(),
  edited: z.int(),
  assigned: z.int(),
  smsSent: z.int(),
  overrides: z.int(),
});

const COLUMNS: SheetColumns = {
  created: ['Created', 'integer'],
  edited: ['Edited', 'integer'],
  assigned: ['Assigned', 'integer'],
  smsSent: ['SMS sent', 'integer'],
  overrides: ['Overrides', 'integer'],
};

/** A booking counts once per staff member and action, however often they repeat it. Each SMS counts. */
export const staffReport = defineReport({
  name: 'staff',
  title: 'Staff report',
  access: ['admin'],
  schema: z.object({totals: measuresSchema, rows: createRowsSchema(measuresSchema)}),
  async load(database, range) {
    const {actorId, bookingId, type, detail} = bookingEvents;
    const {totals, groups} = await aggregateMeasures(database, {
      source: sql`(
        select ${actorId}, ${type},
          bool_or(${detail} ->> 'overrideCapacity' = 'true') as is_override,
          count(*) filter (where ${detail} ->> 'smsStatus' = 'sent') as sent_count
        from ${bookingEvents}
        join ${staffUsers} on ${eq(staffUsers.id, actorId)}
        join ${bookings} on ${and(eq(bookings.id, bookingId), isInRange(range))}
        where ${type} in ('created', 'edited', 'assigned', 'sms')
        group by ${bookingId}, ${actorId}, ${type}
      ) as actions`,
      groupings: {staff: sql`actor_id`},
      measures: {
        created: countWhere(sql`type = 'created'`),
        edited: countWhere(sql`type = 'edited'`),
        assigned: countWhere(sql`type = 'assigned'`),
        smsSent: sql<number>`coalesce(sum(sent_count), 0)`,
        overrides: countWhere(sql`is_override`),
      },
    });
    const staff = await database
      .select({id: staffUsers.id, label: staffUsers.name})
      .from(staffUsers);
    return {totals, rows: labelRows(groups.staff, staff)};
  },
  listSheets: ({totals, rows}) => [
    {name: 'By staff member', columns: {label: ['Staff member', 'text'], ...COLUMNS}, rows},
    {name: 'Totals', columns: COLUMNS, rows: [totals]},
  ],
});
