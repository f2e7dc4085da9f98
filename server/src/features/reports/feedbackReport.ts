import {and, count, desc, eq, isNotNull, sql} from 'drizzle-orm';
import {z} from 'zod';
import {dateSchema, idSchema} from '../../http/schemas.ts';
import {bookings} from '../bookings/tables.ts';
import {customers} from '../customers/tables.ts';
import {drivers} from '../drivers/tables.ts';
import {aggregateMeasures} from './aggregateMeasures.ts';
import {defineReport, type ReportSheet, type SheetColumns} from './defineReport.ts';
import {isInRange} from './measures.ts';
import {createRowsSchema} from './schemas.ts';

const RATINGS = ['5', '4', '3', '2', '1'];
const LOWEST_RATED_COUNT = 10;

const ratedBookingSchema = z.object({
  id: idSchema,
  ref: z.string(),
  deliveryDate: dateSchema,
  customerName: z.string(),
  driverName: z.string().nullable(),
  rating: z.int(),
});

const RATED_BOOKING_COLUMNS: SheetColumns = {
  ref: ['Reference', 'text'],
  deliveryDate: ['Date', 'date'],
  customerName: ['Customer', 'text'],
  driverName: ['Driver', 'text'],
  rating: ['Rating', 'integer'],
};

export const feedbackReport = defineReport({
  name: 'feedback',
  title: 'Customer feedback',
  schema: z.object({
    totals: z.object({ratingCount: z.int(), meanRating: z.number().nullable()}),
    rows: createRowsSchema(z.object({ratingCount: z.int()})),
    lowestRated: z.array(ratedBookingSchema),
  }),
  async load(database, range) {
    const isRated = and(isInRange(range), isNotNull(bookings.feedbackRating));
    const [{totals, groups}, lowestRated] = await Promise.all([
      aggregateMeasures(database, {
        source: bookings,
        where: isRated,
        groupings: {ratings: bookings.feedbackRating},
        measures: {
          ratingCount: count(),
          meanRating: sql<number | null>`avg(${bookings.feedbackRating})`,
        },
      }),
      database
        .select({
          id: bookings.id,
          ref: bookings.ref,
          deliveryDate: bookings.deliveryDate,
          customerName: customers.name,
          driverName: drivers.name,
          rating: sql<number>`${bookings.feedbackRating}`,
        })
        .from(bookings)
        .innerJoin(customers, eq(customers.id, bookings.customerId))
        .leftJoin(drivers, eq(drivers.id, bookings.driverId))
        .where(isRated)
        .orderBy(bookings.feedbackRating, desc(bookings.deliveryDate), bookings.id)
        .limit(LOWEST_RATED_COUNT),
    ]);
    const rows = RATINGS.map(
      key => groups.ratings.find(row => row.key === key) ?? {key, label: key, ratingCount: 0},
    );
    return {totals, rows, lowestRated};
  },
  listSheets: ({totals, rows, lowestRated}): ReportSheet[] => [
    {
      name: 'By rating',
      columns: {key: ['Rating', 'integer'], ratingCount: ['Bookings', 'integer']},
      rows,
    },
    {name: 'Lowest rated', columns: RATED_BOOKING_COLUMNS, rows: lowestRated},
    {
      name: 'Totals',
      columns: {ratingCount: ['Ratings', 'integer'], meanRating: ['Average', 'decimal']},
      rows: [totals],
    },
  ],
});
