import {boolean, index, integer, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {instantColumn} from '../../db/columns.ts';

const pointPairColumns = {
  /** The value of `toPointKey`. */
  fromKey: text().notNull(),
  toKey: text().notNull(),
  avoidTolls: boolean().notNull(),
  expiresAt: instantColumn().notNull(),
};

/** Matrix cells. The distance and duration are null if no road joins the points. */
export const travelTimes = pgTable(
  'travel_times',
  {...pointPairColumns, distanceMetres: integer(), durationSeconds: integer()},
  table => [
    primaryKey({columns: [table.fromKey, table.avoidTolls, table.toKey]}),
    index('travel_times_expiry_index').on(table.expiresAt),
  ],
);

export const roadLegs = pgTable(
  'road_legs',
  {
    ...pointPairColumns,
    distanceMetres: integer().notNull(),
    durationSeconds: integer().notNull(),
    polyline: text().notNull(),
  },
  table => [
    primaryKey({columns: [table.fromKey, table.avoidTolls, table.toKey]}),
    index('road_legs_expiry_index').on(table.expiresAt),
  ],
);
