import {index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {accessTokens} from '../auth/tables.ts';
import {staffUsers} from '../staff/tables.ts';
import {DEVICE_PLATFORMS} from './schemas.ts';

export const devicePlatform = pgEnum('device_platform', DEVICE_PLATFORMS);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staffUsers.id),
    platform: devicePlatform().notNull(),
    /** Ending the session unregisters the device. */
    sessionId: uuid()
      .notNull()
      .references(() => accessTokens.id, {onDelete: 'cascade'}),
  },
  table => [index('device_tokens_session_index').on(table.sessionId)],
);
