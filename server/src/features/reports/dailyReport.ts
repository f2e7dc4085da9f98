import {between, count, eq, sql} from 'drizzle-orm';
import {zipWith} from 'es-toolkit';
import {z} from 'zod';
import {statusCountsSchema} from '../bookings/fieldSchemas.ts';
import {bookings} from '../bookings/tables.ts';
import {routes} from '../routes/tables.ts';
import {aggregateMeasures} from './aggregateMeasures.ts';
import {defineReport, type SheetColumns} from './defineReport.ts';
import {countStatus, isInRange, sumWhere} from './measures.ts';
import {fillDays} from './reportRows.ts';
import {createRowsSchema} from './schemas.ts';

const measuresSchema = z.object({
  bookingCount: z.int(),
  ...statusCountsSchema.shape,
  routeCount: z.int(),
  distanceKm: z.number(),
  earnings: z.int().optional().meta({description: 'Administrators only'}),
});

const EMPTY_DAY = {
  bookingCount: 0,
  pending: 0,
  assigned: 0,
  in_transit: 0,
  delivered: 0,
  failed: 0,
  cancelled: 0,
  earnings: 0,
};

const COLUMNS: SheetColumns = {
  bookingCount: ['Bookings', 'integer'],
  pending: ['Pending', 'integer'],
  assigned: ['Assigned', 'integer'],
  in_transit: ['In transit', 'integer'],
  delivered: ['Delivered', 'integer'],
  failed: ['Failed', 'integer'],
  cancelled: ['Cancelled', 'integer'],
  routeCount: ['Routes', 'integer'],
  distanceKm: ['Distance (km)', 'decimal'],
};
const ADMIN_COLUMNS: SheetColumns = {...COLUMNS, earnings: ['Earnings', 'money']};

export const dailyReport = defineReport({
  name: 'daily',
  title: 'Daily report',
  schema: z.object({totals: measuresSchema, rows: createRowsSchema(measuresSchema)}),
  async load(database, range, role) {
    const [bookingFigures, routeFigures] = await Promise.all([
      aggregateMeasures(database, {
        source: bookings,
        where: isInRange(range),
        groupings: {days: bookings.deliveryDate},
        measures: {
          bookingCount: count(),
          pending: countStatus('pending'),
          assigned: countStatus('assigned'),
          in_transit: countStatus('in_transit'),
          delivered: countStatus('delivered'),
          failed: countStatus('failed'),
          cancelled: countStatus('cancelled'),
          earnings: sumWhere(bookings.amount, eq(bookings.status, 'delivered')),
        },
      }),
      aggregateMeasures(database, {
        source: routes,
        where: between(routes.date, range.from, range.to),
        groupings: {days: routes.date},
        measures: {
          routeCount: count(),
          distanceKm: sql<number>`coalesce(round(sum(${routes.distanceKm})::numeric, 1), 0)`,
        },
      }),
    ]);
    const redaction = role === 'admin' ? {} : {earnings: undefined};
    return {
      totals: {...bookingFigures.totals, ...routeFigures.totals, ...redaction},
      rows: zipWith(
        fillDays(bookingFigures.groups.days, range, EMPTY_DAY),
        fillDays(routeFigures.groups.days, range, {routeCount: 0, distanceKm: 0}),
        (bookingDay, routeDay) => ({...bookingDay, ...routeDay, ...redaction}),
      ),
    };
  },
  listSheets({totals, rows}) {
    const columns = totals.earnings === undefined ? COLUMNS : ADMIN_COLUMNS;
    return [
      {name: 'By day', columns: {key: ['Date', 'date'], ...columns}, rows},
      {name: 'Totals', columns, rows: [totals]},
    ];
  },
});
