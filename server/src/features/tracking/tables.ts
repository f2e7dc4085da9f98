import {doublePrecision, jsonb, pgTable, primaryKey, real, text, uuid} from 'drizzle-orm/pg-core';
import type {Leg} from '../../adapters/routing/RoutingEngine.ts';
import {instantColumn} from '../../db/columns.ts';
import {vehicles} from '../vehicles/tables.ts';

export const positionPings = pgTable(
  'position_pings',
  {
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    at: instantColumn().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    speedKmh: real(),
  },
  table => [primaryKey({columns: [table.vehicleId, table.at]})],
);

/** The road match of each trip that has been viewed. It is valid while `pointsHash` is unchanged. */
export const matchedTrips = pgTable(
  'matched_trips',
  {
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    startedAt: instantColumn().notNull(),
    pointsHash: text().notNull(),
    legs: jsonb().$type<Leg[]>().notNull(),
  },
  table => [primaryKey({columns: [table.vehicleId, table.startedAt]})],
);
