import {and, eq, exists, or} from 'drizzle-orm';
import type {Response} from 'express';
import type {Dependencies} from '../../dependencies.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {hasMember, type Member} from '../chat/membership.ts';
import {conversations, messages} from '../chat/tables.ts';
import {attachments} from './tables.ts';

/** Sends the file as a download. Throws 404 unless `member` uploaded it or belongs to a conversation that holds it. */
export async function sendAttachment(
  {database, attachmentsDirectory}: Dependencies,
  member: Member,
  id: string,
  response: Response,
): Promise<void> {
  const visibleMessages = database
    .select({id: messages.id})
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(eq(messages.attachmentId, id), hasMember(member)));
  const [row] = await database
    .select()
    .from(attachments)
    .where(
      and(
        eq(attachments.id, id),
        or(eq(attachments.uploaderId, member.id), exists(visibleMessages)),
      ),
    );
  const {name, mime, storageName} = requireRecord(row, 'Attachment', id);

  response
    .attachment(name)
    .type(mime)
    .set('Content-Security-Policy', "default-src 'none'; sandbox")
    .sendFile(storageName, {root: attachmentsDirectory, cacheControl: false});
}
