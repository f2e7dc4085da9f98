import {and, count, eq, inArray, sql} from 'drizzle-orm';
import {orderBy} from 'es-toolkit';
import {z} from 'zod';
import {failedReasonSchema} from '../bookings/fieldSchemas.ts';
import {bookings, type BookingRow} from '../bookings/tables.ts';
import {aggregateMeasures} from './aggregateMeasures.ts';
import {defineReport, type SheetColumns} from './defineReport.ts';
import {calculateRatio, countStatus, isInRange} from './measures.ts';
import {labelDriverRows} from './reportRows.ts';
import {createRowsSchema} from './schemas.ts';

const measuresSchema = z.object({
  failed: z.int(),
  failureRate: z.number().nullable().meta({description: 'Of the delivered and failed bookings'}),
  mainReason: failedReasonSchema.nullable(),
});

const COLUMNS: SheetColumns = {
  failed: ['Failed', 'integer'],
  failureRate: ['Failure rate', 'percent'],
  mainReason: ['Main reason', 'enum'],
};

export const failedByDriverReport = defineReport({
  name: 'failed-by-driver',
  title: 'Failed by driver',
  schema: z.object({totals: measuresSchema, rows: createRowsSchema(measuresSchema)}),
  async load(database, range) {
    const groupings = {drivers: bookings.driverId};
    // mode() sorts its input, so it runs on the failures alone.
    const [failures, rates] = await Promise.all([
      aggregateMeasures(database, {
        source: bookings,
        where: and(isInRange(range), eq(bookings.status, 'failed')),
        groupings,
        measures: {
          failed: count(),
          mainReason: sql<
            BookingRow['failedReason']
          >`mode() within group (order by ${bookings.failedReason})`,
        },
      }),
      aggregateMeasures(database, {
        source: bookings,
        where: and(isInRange(range), inArray(bookings.status, ['delivered', 'failed'])),
        groupings,
        measures: {failureRate: calculateRatio(countStatus('failed'), count())},
      }),
    ]);
    const ratesByDriverId = new Map(rates.groups.drivers.map(row => [row.key, row.failureRate]));
    const rows = failures.groups.drivers.map(row => ({
      ...row,
      failureRate: ratesByDriverId.get(row.key) ?? null,
    }));
    return {
      totals: {...failures.totals, ...rates.totals},
      rows: orderBy(await labelDriverRows(database, rows), ['failed'], ['desc']),
    };
  },
  listSheets: ({totals, rows}) => [
    {name: 'By driver', columns: {label: ['Driver', 'text'], ...COLUMNS}, rows},
    {name: 'Totals', columns: COLUMNS, rows: [totals]},
  ],
});
