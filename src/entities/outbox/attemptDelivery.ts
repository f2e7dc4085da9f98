import {ApiError} from '@/shared/api/ApiError';
import {uploadAttachment} from '@/shared/api/generated/attachments';
import {sendClientEvent} from '@/shared/realtime/realtimeClient';
import type {AttachmentFiles} from '@/shared/services/AttachmentFiles';
import {
  updateOutboxEntry,
  useUploadProgressStore,
  type OutboxAttachment,
  type OutboxEntry,
} from './outboxStore';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns true if repeating the request cannot succeed. */
export function isRejectionStatus(status: number): boolean {
  return status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** Returns true if the file was uploaded. A permanent failure also rejects the entry. */
async function uploadFile(
  attachmentFiles: AttachmentFiles,
  clientId: string,
  attachment: OutboxAttachment,
  signal: AbortSignal,
): Promise<boolean> {
  const {path, name, mimeType} = attachment;
  try {
    const uri = await attachmentFiles.findStoredUri(path);
    if (!uri) {
      updateOutboxEntry(clientId, {rejectionCode: 'file_missing'});
      return false;
    }
    const file = (await attachmentFiles.createFormPart({uri, name, mimeType})) as Blob;
    useUploadProgressStore.setState({[clientId]: 0});
    // `name` is a field of its own, because React Native percent-encodes the filename of a part.
    await uploadAttachment(
      {id: clientId, name, file},
      {
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({progress = 0}) =>
          useUploadProgressStore.setState({[clientId]: progress}),
      },
    );
    updateOutboxEntry(clientId, {attachment: {...attachment, isUploaded: true}});
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.problem && isRejectionStatus(error.problem.status)) {
      updateOutboxEntry(clientId, {rejectionCode: error.code});
    }
    return false;
  } finally {
    useUploadProgressStore.setState({[clientId]: undefined});
  }
}

/** Uploads the entry's file if the server lacks it, then sends the message once. */
export async function attemptDelivery(
  attachmentFiles: AttachmentFiles,
  {clientId, conversationId, text, attachment}: OutboxEntry,
  signal: AbortSignal,
): Promise<void> {
  const isReady =
    !attachment ||
    attachment.isUploaded ||
    (await uploadFile(attachmentFiles, clientId, attachment, signal));
  if (isReady && !signal.aborted) {
    sendClientEvent({
      type: 'message.send',
      clientId,
      conversationId,
      text,
      attachmentId: attachment && clientId,
    });
  }
}
