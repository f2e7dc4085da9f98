import {and, desc, eq, getTableColumns, lt, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {Queryable} from '../../db/database.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {decodeCursor, toPage, type Page} from '../../http/pagination.ts';
import {attachments} from '../attachments/tables.ts';
import {hasMember, type Member} from './membership.ts';
import type {Message} from './schemas.ts';
import {conversations, messages} from './tables.ts';

/** Returns the matching messages, highest sequence first. */
export function selectMessages(
  database: Queryable,
  condition: SQL | undefined,
  limit = 1,
): Promise<Message[]> {
  return database
    .select({
      ...getTableColumns(messages),
      attachmentUrl: sql<string | null>`'/attachments/' || ${messages.attachmentId}`,
      attachmentName: attachments.name,
      attachmentByteCount: attachments.byteCount,
      mime: attachments.mime,
    })
    .from(messages)
    .leftJoin(attachments, eq(attachments.id, messages.attachmentId))
    .where(condition)
    .orderBy(desc(messages.sequence))
    .limit(limit);
}

export async function listMessages(
  database: Queryable,
  member: Member,
  conversationId: string,
  {cursor, limit}: {cursor?: string; limit: number},
): Promise<Page<Message>> {
  const [conversation] = await database
    .select({id: conversations.id})
    .from(conversations)
    .where(and(eq(conversations.id, conversationId), hasMember(member)));
  requireRecord(conversation, 'Conversation', conversationId);

  const condition = and(
    eq(messages.conversationId, conversationId),
    cursor ? lt(messages.sequence, decodeCursor(cursor, z.int32())) : undefined,
  );
  const rows = await selectMessages(database, condition, limit + 1);
  return toPage(rows, limit, message => message.sequence);
}
