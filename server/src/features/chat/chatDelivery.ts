import {eq} from 'drizzle-orm';
import {getFirstRow, type Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {sendNotification, type Audience} from '../../realtime/publishEvent.ts';
import type {StopFunction} from '../Feature.ts';
import type {MessageReadEvent} from './eventSchemas.ts';
import {selectMessages} from './messageQueries.ts';
import type {ParticipantType} from './schemas.ts';
import {messages} from './tables.ts';

const CHAT_CHANNEL = 'runboard_chat';

/** A message can exceed a NOTIFY payload, so only its id is published and each process loads it. */
type ChatEvent =
  MessageReadEvent | {type: 'message.new'; participantType: ParticipantType; messageId: string};

interface ChatEnvelope {
  audiences: Audience[];
  event: ChatEvent;
}

export function publishChatEvent(
  transaction: Transaction,
  audiences: Audience[],
  event: ChatEvent,
): Promise<void> {
  return sendNotification(transaction, CHAT_CHANNEL, {audiences, event} satisfies ChatEnvelope);
}

async function broadcastChatEvent(
  {database, sockets}: Dependencies,
  {audiences, event}: ChatEnvelope,
): Promise<void> {
  if (event.type === 'message.read') {
    sockets.broadcast(audiences, event);
    return;
  }
  const {messageId, ...eventFields} = event;
  const message = getFirstRow(await selectMessages(database, eq(messages.id, messageId)));
  sockets.broadcast(audiences, {...eventFields, message});
}

/** Forwards chat events to the sockets of this process, one at a time in commit order. */
export async function startChatDelivery(dependencies: Dependencies): Promise<StopFunction> {
  const {notifications, sockets, logger} = dependencies;
  let queue = Promise.resolve();
  await notifications.subscribe(CHAT_CHANNEL, payload => {
    queue = queue
      .then(() => broadcastChatEvent(dependencies, payload as ChatEnvelope))
      .catch((error: unknown) => {
        logger.error({err: error}, 'Chat event delivery failed');
        // The event is lost, and clients refetch when they reconnect.
        sockets.connections.forEach(({socket}) => socket.terminate());
      });
  });
  return () => queue;
}
