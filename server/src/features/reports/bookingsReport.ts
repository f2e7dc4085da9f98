import {sql} from 'drizzle-orm';
import {z} from 'zod';
import {bookings} from '../bookings/tables.ts';
import {aggregateMeasures} from './aggregateMeasures.ts';
import {defineReport, type SheetColumns} from './defineReport.ts';
import {isInRange} from './measures.ts';
import {createRowsSchema} from './schemas.ts';

const measuresSchema = z.object({bookingCount: z.int()});
const rowsSchema = createRowsSchema(measuresSchema);

const COLUMNS: SheetColumns = {bookingCount: ['Bookings', 'integer']};

export const bookingsReport = defineReport({
  name: 'bookings',
  title: 'Booking summary',
  schema: z.object({
    totals: measuresSchema,
    rows: rowsSchema,
    jobTypes: rowsSchema,
    paymentTypes: rowsSchema,
    kinds: rowsSchema,
  }),
  async load(database, range) {
    const {totals, groups} = await aggregateMeasures(database, {
      // PostgreSQL runs this grouping in parallel, which it cannot do with grouping sets.
      source: sql`(
        select status, job_type, payment_type, kind, count(*) as booking_count
        from ${bookings}
        where ${isInRange(range)}
        group by status, job_type, payment_type, kind
      ) as ${bookings}`,
      groupings: {
        rows: bookings.status,
        jobTypes: bookings.jobType,
        paymentTypes: bookings.paymentType,
        kinds: bookings.kind,
      },
      measures: {bookingCount: sql<number>`coalesce(sum(booking_count), 0)`},
    });
    return {totals, ...groups};
  },
  listSheets: ({totals, rows, jobTypes, paymentTypes, kinds}) => [
    {name: 'By status', columns: {key: ['Status', 'enum'], ...COLUMNS}, rows},
    {name: 'By job type', columns: {key: ['Job type', 'enum'], ...COLUMNS}, rows: jobTypes},
    {name: 'By payment', columns: {key: ['Payment', 'enum'], ...COLUMNS}, rows: paymentTypes},
    {name: 'By type', columns: {key: ['Type', 'enum'], ...COLUMNS}, rows: kinds},
    {name: 'Totals', columns: COLUMNS, rows: [totals]},
  ],
});
