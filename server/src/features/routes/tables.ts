import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {instantColumn, recordColumns, timeColumn} from '../../db/columns.ts';
import type {Address} from '../../http/schemas.ts';
import {bookings} from '../bookings/tables.ts';
import {drivers} from '../drivers/tables.ts';
import {vehicles} from '../vehicles/tables.ts';

export const stopKind = pgEnum('stop_kind', ['pickup', 'dropoff']);

export const routes = pgTable(
  'routes',
  {
    ...recordColumns,
    date: date().notNull(),
    startTime: timeColumn().notNull(),
    driverId: uuid().references(() => drivers.id),
    jockeyId: uuid().references(() => drivers.id),
    vehicleId: uuid().references(() => vehicles.id),
    /** Where the path starts. A past route keeps it when the depot moves. */
    depotAddress: jsonb().$type<Address>(),
    distanceKm: doublePrecision().notNull().default(0),
    polyline: text().notNull().default(''),
    /** True while a leg is a straight line because it could not be routed. */
    isPathEstimated: boolean().notNull().default(false),
    totalAmount: bigint({mode: 'number'}).notNull().default(0),
    avoidTolls: boolean().notNull().default(false),
  },
  table => [
    index('routes_date_index').on(table.date),
    index('routes_driver_index').on(table.driverId, table.date),
    check('routes_jockey', sql`${table.jockeyId} <> ${table.driverId}`),
  ],
);

export const routeStops = pgTable(
  'route_stops',
  {
    id: uuid().primaryKey().defaultRandom(),
    routeId: uuid()
      .notNull()
      .references(() => routes.id, {onDelete: 'cascade'}),
    /** Position on the route, from 1. */
    seq: integer().notNull(),
    bookingId: uuid().references(() => bookings.id, {onDelete: 'cascade'}),
    kind: stopKind().notNull(),
    address: jsonb().$type<Address>().notNull(),
    windowStart: timeColumn(),
    windowEnd: timeColumn(),
    /** Road time from the previous stop, or from the depot. */
    travelSeconds: integer(),
    /** Planned arrival, from the route's start time. */
    eta: instantColumn(),
    /** Predicted arrival, from the vehicle's latest position. */
    liveEta: instantColumn(),
  },
  table => [
    index('route_stops_route_index').on(table.routeId),
    unique('route_stops_booking_kind_unique').on(table.bookingId, table.kind),
  ],
);
