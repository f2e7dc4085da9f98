import {and, count, eq, isNotNull, sql} from 'drizzle-orm';
import {z} from 'zod';
import {bookings} from '../bookings/tables.ts';
import {aggregateMeasures} from './aggregateMeasures.ts';
import {defineReport, type SheetColumns} from './defineReport.ts';
import {calculateRatio, countStatus, countWhere, isInRange} from './measures.ts';
import {fillDays, labelDriverRows} from './reportRows.ts';
import {createRowsSchema} from './schemas.ts';

const measuresSchema = z.object({
  bookingCount: z.int(),
  delivered: z.int(),
  failed: z.int(),
  onTimeRate: z.number().nullable(),
  rating: z.number().nullable(),
});

const COLUMNS: SheetColumns = {
  bookingCount: ['Bookings', 'integer'],
  delivered: ['Delivered', 'integer'],
  failed: ['Failed', 'integer'],
  onTimeRate: ['On time', 'percent'],
  rating: ['Rating', 'decimal'],
};

export const driversReport = defineReport({
  name: 'drivers',
  title: 'Driver summary',
  schema: z.object({
    totals: measuresSchema,
    rows: createRowsSchema(measuresSchema),
    days: createRowsSchema(measuresSchema),
  }),
  async load(database, range) {
    const {totals, groups} = await aggregateMeasures(database, {
      source: bookings,
      where: and(isInRange(range), isNotNull(bookings.driverId)),
      groupings: {drivers: bookings.driverId, days: bookings.deliveryDate},
      measures: {
        bookingCount: count(),
        delivered: countStatus('delivered'),
        failed: countStatus('failed'),
        onTimeRate: calculateRatio(
          countWhere(eq(bookings.timeliness, 'on_time')),
          countStatus('delivered'),
        ),
        rating: sql<number | null>`avg(${bookings.feedbackRating})`,
      },
    });
    return {
      totals,
      rows: await labelDriverRows(database, groups.drivers),
      days: fillDays(groups.days, range, {
        bookingCount: 0,
        delivered: 0,
        failed: 0,
        onTimeRate: null,
        rating: null,
      }),
    };
  },
  listSheets: ({totals, rows}) => [
    {name: 'By driver', columns: {label: ['Driver', 'text'], ...COLUMNS}, rows},
    {name: 'Totals', columns: COLUMNS, rows: [totals]},
  ],
});
