import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  pgView,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {instantColumn} from '../../db/columns.ts';
import {attachments} from '../attachments/tables.ts';
import {staffUsers} from '../staff/tables.ts';
import {PARTICIPANT_TYPES} from './schemas.ts';

export const participantType = pgEnum('participant_type', PARTICIPANT_TYPES);

/** The union of drivers, customers and staff. */
export const participants = pgView('chat_participants', {
  id: uuid().notNull(),
  type: participantType().notNull(),
  name: text().notNull(),
  phone: text(),
  active: boolean().notNull(),
  searchName: text().notNull(),
}).existing();

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    participantType: participantType().notNull(),
    /** The driver, the customer, or the staff member with the lower id. */
    participantId: uuid().notNull(),
    /** The staff member with the higher id. Null if all staff share the conversation. */
    peerId: uuid().references(() => staffUsers.id),
    lastSequence: integer().notNull().default(0),
    lastMessageAt: instantColumn(),
  },
  table => [
    unique('conversations_members_unique')
      .on(table.participantId, table.participantType, table.peerId)
      .nullsNotDistinct(),
    index('conversations_recency_index').on(table.lastMessageAt, table.id),
    index('conversations_type_index').on(table.participantType, table.lastMessageAt, table.id),
    check(
      'conversations_peer',
      sql`(${table.participantType} = 'staff') = (${table.peerId} is not null)`,
    ),
    check('conversations_member_order', sql`${table.participantId} < ${table.peerId}`),
  ],
);

export type ConversationRow = typeof conversations.$inferSelect;

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    sequence: integer().notNull(),
    clientId: text().notNull(),
    senderType: participantType().notNull(),
    senderId: uuid().notNull(),
    /** The name at the time of sending. */
    senderName: text().notNull(),
    text: text(),
    attachmentId: uuid().references(() => attachments.id),
    sentAt: instantColumn().notNull(),
    readAt: instantColumn(),
  },
  table => [
    unique('messages_sequence_unique').on(table.conversationId, table.sequence),
    unique('messages_client_id_unique').on(table.conversationId, table.senderId, table.clientId),
    index('messages_unread_index')
      .on(table.conversationId)
      .where(sql`${table.readAt} is null`),
    index('messages_attachment_index')
      .on(table.attachmentId)
      .where(sql`${table.attachmentId} is not null`),
    check('messages_content', sql`num_nonnulls(${table.text}, ${table.attachmentId}) > 0`),
  ],
);

/** Has a row only while the staff member has unread messages in the conversation. */
export const unreadCounts = pgTable(
  'unread_counts',
  {
    staffId: uuid()
      .notNull()
      .references(() => staffUsers.id),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    /** The conversation's, so that the totals need no join. */
    participantType: participantType().notNull(),
    messageCount: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.staffId, table.conversationId]}),
    index('unread_counts_totals_index').on(
      table.staffId,
      table.participantType,
      table.messageCount,
    ),
  ],
);
