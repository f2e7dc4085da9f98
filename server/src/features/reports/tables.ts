import {boolean, date, index, integer, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {bookings} from '../bookings/tables.ts';

/** What each staff member did to each booking. Triggers derive it from `booking_events`. */
export const staffActions = pgTable(
  'staff_actions',
  {
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, {onDelete: 'cascade'}),
    staffId: uuid().notNull(),
    deliveryDate: date().notNull(),
    hasCreated: boolean().notNull(),
    hasEdited: boolean().notNull(),
    hasAssigned: boolean().notNull(),
    hasOverridden: boolean().notNull(),
    sentSmsCount: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.bookingId, table.staffId]}),
    index('staff_actions_date_index').on(table.deliveryDate),
  ],
);
