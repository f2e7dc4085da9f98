import {pgTable, uuid} from 'drizzle-orm/pg-core';
import {instantColumn} from '../../db/columns.ts';
import {bookings} from '../bookings/tables.ts';
import {routes} from '../routes/tables.ts';

/** The inputs of each tracked route's last prediction. Server processes share the work through it. */
export const liveEtaRefreshes = pgTable('live_eta_refreshes', {
  routeId: uuid()
    .primaryKey()
    .references(() => routes.id, {onDelete: 'cascade'}),
  routeUpdatedAt: instantColumn().notNull(),
  positionAt: instantColumn().notNull(),
  refreshedAt: instantColumn().notNull(),
});

/** The late arrivals that staff have been told about. */
export const lateAnnouncements = pgTable('late_announcements', {
  bookingId: uuid()
    .primaryKey()
    .references(() => bookings.id, {onDelete: 'cascade'}),
  /** The end of the window at the time. Lateness for another window is announced again. */
  dueAt: instantColumn().notNull(),
});
