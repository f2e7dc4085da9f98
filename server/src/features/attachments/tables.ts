import {integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instantColumn} from '../../db/columns.ts';

export const attachments = pgTable('attachments', {
  id: uuid().primaryKey().defaultRandom(),
  /** A staff member, driver or customer. */
  uploaderId: uuid().notNull(),
  name: text().notNull(),
  /** The generated name of the file in the attachments directory. */
  storageName: text().notNull(),
  mime: text().notNull(),
  byteCount: integer().notNull(),
  uploadedAt: instantColumn().notNull(),
});

export type AttachmentRow = typeof attachments.$inferSelect;
