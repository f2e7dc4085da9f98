import {and, eq} from 'drizzle-orm';
import {getFirstRow, type Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {attachments} from '../attachments/tables.ts';
import {publishChatEvent} from './chatDelivery.ts';
import {chatErrors} from './errors.ts';
import {getAudiences, lockConversation, type Member} from './membership.ts';
import {selectMessages} from './messageQueries.ts';
import {getParticipant} from './participants.ts';
import type {Message, NewMessage, ParticipantType} from './schemas.ts';
import {conversations, messages, type ConversationRow} from './tables.ts';
import {incrementUnreadCounts} from './unreadCounts.ts';

async function assertValidContent(
  transaction: Transaction,
  sender: Member,
  {text, attachmentId}: NewMessage,
): Promise<void> {
  if (!text && !attachmentId) {
    throw chatErrors.create('empty_message', 'A message needs text or an attachmentId', {
      field: 'text',
    });
  }
  if (!attachmentId) {
    return;
  }
  const isOwnUpload = and(eq(attachments.id, attachmentId), eq(attachments.uploaderId, sender.id));
  if ((await transaction.$count(attachments, isOwnUpload)) === 0) {
    throw chatErrors.create(
      'unknown_attachment',
      `The caller did not upload attachmentId ${attachmentId}`,
      {field: 'attachmentId'},
    );
  }
}

async function assertActiveRecipient(
  transaction: Transaction,
  sender: Member,
  {participantType, participantId, peerId}: ConversationRow,
): Promise<void> {
  const recipientId = participantId === sender.id ? peerId : participantId;
  if (!recipientId) {
    return;
  }
  const recipient = await getParticipant(transaction, {type: participantType, id: recipientId});
  if (!recipient.active) {
    throw chatErrors.create(
      'recipient_inactive',
      `Participant ${recipientId} is removed or disabled`,
    );
  }
}

/** Stores and publishes a message. A `clientId` that the sender has already used returns the stored message. */
export function sendMessage(
  {database, clock}: Pick<Dependencies, 'database' | 'clock'>,
  sender: Member,
  conversationId: string,
  input: NewMessage,
): Promise<{message: Message; participantType: ParticipantType; isDuplicate: boolean}> {
  const hasClientId = and(
    eq(messages.conversationId, conversationId),
    eq(messages.senderId, sender.id),
    eq(messages.clientId, input.clientId),
  );

  return database.transaction(async transaction => {
    const conversation = await lockConversation(transaction, sender, conversationId);
    const {participantType} = conversation;
    const [storedMessage] = await selectMessages(transaction, hasClientId);
    if (storedMessage) {
      return {message: storedMessage, participantType, isDuplicate: true};
    }
    await assertValidContent(transaction, sender, input);
    await assertActiveRecipient(transaction, sender, conversation);

    const sequence = conversation.lastSequence + 1;
    const sentAt = clock.now();
    await transaction.insert(messages).values({
      conversationId,
      sequence,
      clientId: input.clientId,
      senderType: sender.type,
      senderId: sender.id,
      senderName: (await getParticipant(transaction, sender)).name,
      text: input.text || null,
      attachmentId: input.attachmentId,
      sentAt,
    });
    await transaction
      .update(conversations)
      .set({lastSequence: sequence, lastMessageAt: sentAt})
      .where(eq(conversations.id, conversationId));
    await incrementUnreadCounts(transaction, conversation, sender);

    const message = getFirstRow(await selectMessages(transaction, hasClientId));
    await publishChatEvent(transaction, getAudiences(conversation), {
      type: 'message.new',
      participantType,
      messageId: message.id,
    });
    return {message, participantType, isDuplicate: false};
  });
}
