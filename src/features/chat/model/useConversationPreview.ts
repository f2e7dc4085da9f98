import {getMessageSummary} from '@/entities/message/messageRules';
import {useConversationOutbox} from '@/entities/outbox/outboxStore';
import type {Conversation} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {useCurrentUser} from '@/shared/session/useCurrentUser';
import type {Tone} from '@/shared/theme/palettes';
import {hasContent, useDraft} from './draftStore';

interface ConversationPreview {
  summary: string;
  /** Present if the summary is of something that has not been sent. */
  marker?: {label: string; tone: Tone};
}

function summarizeUnsent(
  text: string | null,
  file: {name: string; mimeType: string} | null,
): string {
  return getMessageSummary({text, attachmentName: file && file.name, mime: file && file.mimeType});
}

function summarizeLastMessage({lastMessage, participantId}: Conversation, staffId: string): string {
  if (!lastMessage) {
    return '';
  }
  const summary = getMessageSummary(lastMessage);
  if (lastMessage.senderId === participantId) {
    return summary;
  }
  const [givenName] = lastMessage.senderName.split(' ');
  return `${lastMessage.senderId === staffId ? i18n.t('chat:you') : givenName}: ${summary}`;
}

/** A rejected message outranks a draft, then a pending message, then the last stored one. */
export function useConversationPreview(conversation: Conversation): ConversationPreview {
  const staffId = useCurrentUser().id;
  const draft = useDraft(conversation.id);
  const entries = useConversationOutbox(conversation.id);
  const rejectedEntry = entries.find(entry => entry.rejectionCode !== null);
  const pendingEntry = entries.at(-1);

  if (rejectedEntry) {
    return {
      summary: summarizeUnsent(rejectedEntry.text, rejectedEntry.attachment),
      marker: {label: i18n.t('chat:status.rejected'), tone: 'danger'},
    };
  }
  if (hasContent(draft)) {
    return {
      summary: summarizeUnsent(draft.text.trim(), draft.file),
      marker: {label: i18n.t('chat:inbox.draft'), tone: 'primary'},
    };
  }
  if (pendingEntry) {
    return {
      summary: summarizeUnsent(pendingEntry.text, pendingEntry.attachment),
      marker: {label: i18n.t('chat:status.pending'), tone: 'warning'},
    };
  }
  return {summary: summarizeLastMessage(conversation, staffId)};
}
