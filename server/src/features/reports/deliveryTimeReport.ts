import {and, eq} from 'drizzle-orm';
import {z} from 'zod';
import {bookings} from '../bookings/tables.ts';
import {aggregateMeasures} from './aggregateMeasures.ts';
import {defineReport, type SheetColumns} from './defineReport.ts';
import {countWhere, isInRange} from './measures.ts';
import {fillDays, labelDriverRows} from './reportRows.ts';
import {createRowsSchema} from './schemas.ts';

const measuresSchema = z.object({early: z.int(), onTime: z.int(), late: z.int()});

const COLUMNS: SheetColumns = {
  early: ['Early', 'integer'],
  onTime: ['On time', 'integer'],
  late: ['Late', 'integer'],
};

export const deliveryTimeReport = defineReport({
  name: 'delivery-time',
  title: 'Delivery time',
  schema: z.object({
    totals: measuresSchema,
    rows: createRowsSchema(measuresSchema),
    days: createRowsSchema(measuresSchema),
  }),
  async load(database, range) {
    const {totals, groups} = await aggregateMeasures(database, {
      source: bookings,
      where: and(isInRange(range), eq(bookings.status, 'delivered')),
      groupings: {drivers: bookings.driverId, days: bookings.deliveryDate},
      measures: {
        early: countWhere(eq(bookings.timeliness, 'early')),
        onTime: countWhere(eq(bookings.timeliness, 'on_time')),
        late: countWhere(eq(bookings.timeliness, 'late')),
      },
    });
    return {
      totals,
      rows: await labelDriverRows(database, groups.drivers),
      days: fillDays(groups.days, range, {early: 0, onTime: 0, late: 0}),
    };
  },
  listSheets: ({totals, rows, days}) => [
    {name: 'By driver', columns: {label: ['Driver', 'text'], ...COLUMNS}, rows},
    {name: 'By day', columns: {key: ['Date', 'date'], ...COLUMNS}, rows: days},
    {name: 'Totals', columns: COLUMNS, rows: [totals]},
  ],
});
