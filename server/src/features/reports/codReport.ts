import {and, count, eq, inArray, ne} from 'drizzle-orm';
import {z} from 'zod';
import {UNFINISHED_STATUSES} from '../bookings/fieldSchemas.ts';
import {bookings} from '../bookings/tables.ts';
import {aggregateMeasures} from './aggregateMeasures.ts';
import {defineReport, type SheetColumns} from './defineReport.ts';
import {isInRange, sumWhere} from './measures.ts';
import {fillDays, labelDriverRows} from './reportRows.ts';
import {createRowsSchema} from './schemas.ts';

const measuresSchema = z.object({
  bookingCount: z.int(),
  collected: z.int(),
  outstanding: z.int(),
  lost: z.int(),
});

const COLUMNS: SheetColumns = {
  bookingCount: ['Bookings', 'integer'],
  collected: ['Collected', 'money'],
  outstanding: ['Still to collect', 'money'],
  lost: ['Lost to failures', 'money'],
};

export const codReport = defineReport({
  name: 'cod',
  title: 'COD summary',
  schema: z.object({
    totals: measuresSchema,
    rows: createRowsSchema(measuresSchema),
    days: createRowsSchema(measuresSchema),
  }),
  async load(database, range) {
    const {totals, groups} = await aggregateMeasures(database, {
      source: bookings,
      where: and(
        isInRange(range),
        eq(bookings.paymentType, 'cod'),
        ne(bookings.status, 'cancelled'),
      ),
      groupings: {drivers: bookings.driverId, days: bookings.deliveryDate},
      measures: {
        bookingCount: count(),
        collected: sumWhere(bookings.codAmount, eq(bookings.status, 'delivered')),
        outstanding: sumWhere(bookings.codAmount, inArray(bookings.status, UNFINISHED_STATUSES)),
        lost: sumWhere(bookings.codAmount, eq(bookings.status, 'failed')),
      },
    });
    return {
      totals,
      rows: await labelDriverRows(database, groups.drivers),
      days: fillDays(groups.days, range, {bookingCount: 0, collected: 0, outstanding: 0, lost: 0}),
    };
  },
  listSheets: ({totals, rows, days}) => [
    {name: 'By driver', columns: {label: ['Driver', 'text'], ...COLUMNS}, rows},
    {name: 'By day', columns: {key: ['Date', 'date'], ...COLUMNS}, rows: days},
    {name: 'Totals', columns: COLUMNS, rows: [totals]},
  ],
});
