import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  real,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {instantColumn, recordColumns} from '../../db/columns.ts';
import {drivers} from '../drivers/tables.ts';

export interface VehicleSchedule {
  /** ISO weekdays: 1 is Monday. */
  days: number[];
  start: string;
  end: string;
}

export const vehicles = pgTable(
  'vehicles',
  {
    ...recordColumns,
    rego: text().notNull(),
    capacityM3: doublePrecision('capacity_m3').notNull(),
    maxWeightKg: doublePrecision().notNull(),
    maxStops: integer().notNull(),
    schedule: jsonb().$type<VehicleSchedule>().notNull(),
    driverId: uuid()
      .unique('vehicles_driver_unique')
      .references(() => drivers.id),
    /** False once retired. */
    active: boolean().notNull().default(true),
  },
  table => [
    uniqueIndex('vehicles_rego_unique')
      .on(table.rego)
      .where(sql`${table.active}`),
    check(
      'vehicles_limits',
      sql`least(${table.capacityM3}, ${table.maxWeightKg}, ${table.maxStops}) > 0`,
    ),
  ],
);

/** The newest ping of each vehicle. Apart from `vehicles`, so that a ping does not advance `updatedAt`. */
export const vehicleStates = pgTable('vehicle_states', {
  vehicleId: uuid()
    .primaryKey()
    .references(() => vehicles.id),
  lastPingAt: instantColumn().notNull(),
  /** Null while the tracker has sent only heartbeats without coordinates. */
  positionAt: instantColumn(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  speedKmh: real(),
  batteryPct: smallint(),
});

/** Feedback totals, kept by triggers on `bookings` so that reading a rating scans no booking. */
export const vehicleRatings = pgTable('vehicle_ratings', {
  vehicleId: uuid()
    .primaryKey()
    .references(() => vehicles.id),
  ratingSum: integer().notNull(),
  ratingCount: integer().notNull(),
});
