import {rm} from 'node:fs/promises';
import path from 'node:path';
import {and, eq, lt, notExists} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {messages} from '../chat/tables.ts';
import {attachments} from './tables.ts';

const UNSENT_RETENTION_MS = 7 * 24 * 60 * 60_000;

/** Deletes the uploads that no message has used within UNSENT_RETENTION_MS. */
export async function deleteUnsentAttachments({
  database,
  clock,
  attachmentsDirectory,
}: Dependencies): Promise<void> {
  const deletedRows = await database
    .delete(attachments)
    .where(
      and(
        lt(attachments.uploadedAt, new Date(clock.now().getTime() - UNSENT_RETENTION_MS)),
        notExists(
          database.select().from(messages).where(eq(messages.attachmentId, attachments.id)),
        ),
      ),
    )
    .returning({storageName: attachments.storageName});
  for (const {storageName} of deletedRows) {
    await rm(path.join(attachmentsDirectory, storageName), {force: true});
  }
}
