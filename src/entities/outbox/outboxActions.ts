import {getAttachmentPath} from '@/entities/message/messageRules';
import type {PickedFile} from '@/shared/services/MediaPicker';
import type {Services} from '@/shared/services/Services';
import {
  appendOutboxEntry,
  removeOutboxEntry,
  type OutboxAttachment,
  type OutboxEntry,
} from './outboxStore';

/** Throws, and queues nothing, if `file` cannot be copied out of the picker's cache. */
export async function enqueueMessage(
  {attachmentFiles, createId}: Services,
  conversationId: string,
  {text, file}: {text: string; file: PickedFile | null},
): Promise<void> {
  const clientId = createId();
  let attachment: OutboxAttachment | null = null;
  if (file) {
    const {uri, ...metadata} = file;
    attachment = {...metadata, path: getAttachmentPath(clientId, file.mimeType), isUploaded: false};
    await attachmentFiles.storeFile(uri, attachment.path);
  }
  appendOutboxEntry({
    clientId,
    conversationId,
    text: text.trim() || null,
    attachment,
    rejectionCode: null,
  });
}

/** Queues a rejected message again. Its file is uploaded again, because the server deletes unused uploads. */
export function retryMessage(entry: OutboxEntry): void {
  appendOutboxEntry({
    ...entry,
    attachment: entry.attachment && {...entry.attachment, isUploaded: false},
    rejectionCode: null,
  });
}

/** Removes `entry` and its file from the phone. */
export function dequeueMessage(
  {attachmentFiles, crashReporter}: Services,
  {clientId, attachment}: OutboxEntry,
): void {
  removeOutboxEntry(clientId);
  if (attachment) {
    attachmentFiles
      .deleteStoredFile(attachment.path)
      .catch((error: unknown) => crashReporter.recordError(error));
  }
}
