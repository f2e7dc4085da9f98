import type {WebSocket} from 'ws';
import {z} from 'zod';
import type {Dependencies} from '../dependencies.ts';
import {authenticateToken} from '../features/auth/authenticateToken.ts';
import {features} from '../features/index.ts';
import {commonErrors} from '../http/commonErrors.ts';
import {parseInput} from '../http/parseInput.ts';
import {toApiError} from '../http/problemHandler.ts';
import type {ServerEvent} from './publishEvent.ts';

const frameSchema = z.looseObject({
  type: z.string().max(100),
  clientId: z.string().max(100).optional(),
});

type Frame = z.output<typeof frameSchema>;

const handlers = features.flatMap(feature => feature.clientEvents ?? []);

function parseFrame(text: string): Frame {
  try {
    return frameSchema.parse(JSON.parse(text));
  } catch {
    throw commonErrors.create('malformed_request', 'A frame must be a JSON object with a type');
  }
}

async function dispatchFrame(
  frame: Frame,
  token: string,
  reply: (event: ServerEvent) => void,
  dependencies: Dependencies,
): Promise<void> {
  if (frame.type === 'ping') {
    reply({type: 'pong'});
    return;
  }
  const handler = handlers.find(candidate => candidate.type === frame.type);
  if (!handler) {
    throw commonErrors.create('malformed_request', `Unknown frame type ${frame.type}`);
  }
  const principal = await authenticateToken(dependencies, token, {
    extendsSession: handler.extendsSession,
  });
  if (!handler.access.includes(principal.role)) {
    throw commonErrors.create('forbidden', `Role ${principal.role} may not send ${frame.type}`);
  }
  await handler.handle({event: parseInput(handler.schema, frame), principal, reply}, dependencies);
}

/** Handles one frame from `socket`, and answers any failure with an `error` frame. */
export async function handleFrame(
  socket: WebSocket,
  token: string,
  text: string,
  dependencies: Dependencies,
): Promise<void> {
  const sendReply = (event: ServerEvent): void => socket.send(JSON.stringify(event));
  let frame: Frame | undefined;
  try {
    frame = parseFrame(text);
    await dispatchFrame(frame, token, sendReply, dependencies);
  } catch (error) {
    const {status, code, message} = toApiError(error);
    if (status >= 500) {
      dependencies.logger.error({err: error, frameType: frame?.type}, 'Socket frame failed');
    }
    sendReply({type: 'error', status, code, detail: message, clientId: frame?.clientId});
  }
}
