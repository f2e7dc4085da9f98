import {doublePrecision, pgTable, primaryKey, real, uuid} from 'drizzle-orm/pg-core';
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
