import {and, inArray, sql} from 'drizzle-orm';
import {z} from 'zod';
import {bookings} from '../bookings/tables.ts';
import {vehicles} from '../vehicles/tables.ts';
import {aggregateMeasures} from './aggregateMeasures.ts';
import {defineReport, type SheetColumns} from './defineReport.ts';
import {calculateRatio, isInRange} from './measures.ts';
import {fillDays, labelRows} from './reportRows.ts';
import {createRowsSchema} from './schemas.ts';

const measuresSchema = z.object({
  bookingCount: z.int(),
  volumeM3: z.number(),
  capacityM3: z
    .number()
    .meta({description: 'Counts a vehicle once for each day on which it had bookings'}),
  utilisation: z.number().nullable(),
});

const COLUMNS: SheetColumns = {
  bookingCount: ['Bookings', 'integer'],
  volumeM3: ['Booked (m³)', 'decimal'],
  capacityM3: ['Capacity (m³)', 'decimal'],
  utilisation: ['Utilisation', 'percent'],
};

export const capacityReport = defineReport({
  name: 'capacity',
  title: 'Capacity utilisation',
  schema: z.object({
    totals: measuresSchema,
    rows: createRowsSchema(measuresSchema),
    vehicles: createRowsSchema(measuresSchema),
  }),
  async load(database, range) {
    const {deliveryDate, vehicleId, totalVolumeM3, status} = bookings;
    const {totals, groups} = await aggregateMeasures(database, {
      source: sql`(
        select ${deliveryDate}, ${vehicleId}, count(*)::int as booking_count, sum(${totalVolumeM3}) as volume_m3
        from ${bookings}
        where ${and(isInRange(range), inArray(status, ['assigned', 'in_transit', 'delivered', 'failed']))}
        group by ${deliveryDate}, ${vehicleId}
      ) as vehicle_days join ${vehicles} on ${vehicles.id} = vehicle_id`,
      groupings: {days: sql`delivery_date`, vehicles: sql`vehicle_id`},
      measures: {
        bookingCount: sql<number>`coalesce(sum(booking_count), 0)`,
        volumeM3: sql<number>`coalesce(round(sum(volume_m3)::numeric, 3), 0)`,
        capacityM3: sql<number>`coalesce(round(sum(${vehicles.capacityM3})::numeric, 3), 0)`,
        utilisation: calculateRatio(sql`sum(volume_m3)`, sql`sum(${vehicles.capacityM3})`),
      },
    });
    const fleet = await database.select({id: vehicles.id, label: vehicles.rego}).from(vehicles);
    return {
      totals,
      rows: fillDays(groups.days, range, {
        bookingCount: 0,
        volumeM3: 0,
        capacityM3: 0,
        utilisation: null,
      }),
      vehicles: labelRows(groups.vehicles, fleet),
    };
  },
  listSheets: report => [
    {name: 'By day', columns: {key: ['Date', 'date'], ...COLUMNS}, rows: report.rows},
    {name: 'By vehicle', columns: {label: ['Vehicle', 'text'], ...COLUMNS}, rows: report.vehicles},
    {name: 'Totals', columns: COLUMNS, rows: [report.totals]},
  ],
});
