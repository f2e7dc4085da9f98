import {and, count, eq} from 'drizzle-orm';
import {orderBy} from 'es-toolkit';
import {z} from 'zod';
import {bookings} from '../bookings/tables.ts';
import {aggregateMeasures} from './aggregateMeasures.ts';
import {defineReport, type ReportSheet} from './defineReport.ts';
import {isInRange} from './measures.ts';
import {createRowsSchema} from './schemas.ts';

const measuresSchema = z.object({failed: z.int()});

export const failedByReasonReport = defineReport({
  name: 'failed-by-reason',
  title: 'Failed by reason',
  schema: z.object({
    totals: measuresSchema,
    rows: createRowsSchema(measuresSchema.extend({share: z.number()})),
  }),
  async load(database, range) {
    const {totals, groups} = await aggregateMeasures(database, {
      source: bookings,
      where: and(isInRange(range), eq(bookings.status, 'failed')),
      groupings: {reasons: bookings.failedReason},
      measures: {failed: count()},
    });
    const rows = groups.reasons.map(row => ({...row, share: row.failed / totals.failed}));
    return {totals, rows: orderBy(rows, ['failed'], ['desc'])};
  },
  listSheets: ({totals, rows}): ReportSheet[] => [
    {
      name: 'By reason',
      columns: {
        key: ['Reason', 'enum'],
        failed: ['Failed', 'integer'],
        share: ['Share', 'percent'],
      },
      rows,
    },
    {name: 'Totals', columns: {failed: ['Failed', 'integer']}, rows: [totals]},
  ],
});
