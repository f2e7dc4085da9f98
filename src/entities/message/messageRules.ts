import type {MessagePreview, ParticipantType} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';

/** The image types that both phones can display. Any other type is shown as a file. */
const PHOTO_EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
]);

export function isPhoto(mimeType: string | null): boolean {
  return mimeType !== null && PHOTO_EXTENSIONS.has(mimeType);
}

/** iOS displays a local image only if its path has an extension. */
export function getAttachmentPath(attachmentId: string, mimeType: string): string {
  return `${attachmentId}.${PHOTO_EXTENSIONS.get(mimeType) ?? 'bin'}`;
}

/** Returns true if `message` is from the side opposite `member`. With a driver or customer, all staff are one side. */
export function isIncomingMessage(
  message: Pick<MessagePreview, 'senderType' | 'senderId'>,
  participantType: ParticipantType,
  member: {type: ParticipantType; id: string},
): boolean {
  return participantType === 'staff'
    ? message.senderId !== member.id
    : message.senderType !== member.type;
}

/** Returns one line for the inbox or a notification. */
export function getMessageSummary({
  text,
  mime,
  attachmentName,
}: Pick<MessagePreview, 'text' | 'mime' | 'attachmentName'>): string {
  if (text) {
    return text.replace(/\s+/g, ' ');
  }
  return isPhoto(mime) ? i18n.t('chat:photo') : (attachmentName ?? '');
}
