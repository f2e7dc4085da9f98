import {setTimeout} from 'node:timers/promises';
import {eq} from 'drizzle-orm';
import {WebSocket} from 'ws';
import {getFirstRow} from '../../src/db/database.ts';
import {issueSessionToken, issueToken} from '../../src/features/auth/accessTokens.ts';
import type {Conversation, Message} from '../../src/features/chat/schemas.ts';
import type {StopFunction} from '../../src/features/Feature.ts';
import {staffUsers} from '../../src/features/staff/tables.ts';
import {startPeriodicTask} from '../../src/jobs/startPeriodicTask.ts';
import type {RunningServer} from '../../src/startServer.ts';
import {callApi} from './callApi.ts';
import {chooseReply} from './chatReplies.ts';

const READ_DELAY_MS = 1500;
const REPLY_DELAY_MS = 3500;
const RECONNECT_INTERVAL_MS = 5000;
const TOKEN_LIFETIME_MS = 60_000;

async function answerMessage(
  {url, dependencies: {database, clock}}: RunningServer,
  staffToken: string,
  message: Message,
  signal: AbortSignal,
): Promise<void> {
  const {participantType: role, participantId} = await callApi<Conversation>(url, {
    method: 'GET',
    path: `/conversations/${message.conversationId}`,
    token: staffToken,
  });
  if (role === 'staff') {
    return;
  }
  // Issued directly, because the API would revoke the driver token or website key that a developer is using.
  const expiresAt = new Date(clock.now().getTime() + TOKEN_LIFETIME_MS);
  const token = await issueToken(
    database,
    {subjectType: role, subjectId: participantId},
    expiresAt,
  );

  await setTimeout(READ_DELAY_MS, null, {signal});
  await callApi(url, {
    method: 'POST',
    path: `/${role}-api/messages/read`,
    token,
    body: {sequence: message.sequence},
  });
  await setTimeout(REPLY_DELAY_MS, null, {signal});
  await callApi(url, {
    method: 'POST',
    path: `/${role}-api/messages`,
    token,
    body: {clientId: `reply-${message.id}`, text: chooseReply(role, message)},
  });
}

/** Reads and answers each staff message as its driver or customer. It watches for them on a staff socket. */
export async function startChatSimulator(server: RunningServer): Promise<StopFunction> {
  const {database, clock, logger} = server.dependencies;
  const controller = new AbortController();

  function logFailure(error: unknown): void {
    if (!controller.signal.aborted) {
      logger.warn({err: error}, 'Chat simulator failed');
    }
  }

  async function openStaffSocket(): Promise<WebSocket> {
    const staff = await database.select().from(staffUsers).where(eq(staffUsers.active, true));
    const token = await issueSessionToken(database, getFirstRow(staff).id, clock.now());
    return new WebSocket(`${server.url}/ws`, ['bearer', token])
      .on('error', logFailure)
      .on('message', (data: Buffer) => {
        const {type, message} = JSON.parse(data.toString()) as {type: string; message: Message};
        if (type === 'message.new' && message.senderType === 'staff') {
          answerMessage(server, token, message, controller.signal).catch(logFailure);
        }
      });
  }

  let socket = await openStaffSocket();
  const stopReconnecting = startPeriodicTask(
    {
      name: 'reconnectChatSimulator',
      intervalMs: RECONNECT_INTERVAL_MS,
      async run() {
        if (socket.readyState === WebSocket.CLOSED) {
          socket = await openStaffSocket();
        }
      },
    },
    logger,
  );

  return async () => {
    controller.abort();
    await stopReconnecting();
    socket.terminate();
  };
}
