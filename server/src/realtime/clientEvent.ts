import type {z} from 'zod';
import type {Dependencies} from '../dependencies.ts';
import type {Principal, Role} from '../http/principal.ts';
import type {ServerEvent} from './publishEvent.ts';

interface ClientEventInput<Event> {
  event: Event;
  principal: Principal;
  /** Sends an event to the calling socket only. */
  reply: (event: ServerEvent) => void;
}

/** Handles one type of frame from a client. A thrown ApiError is sent back as an `error` frame. */
export interface ClientEventHandler<Event extends {type: string} = {type: string}> {
  type: Event['type'];
  schema: z.ZodType<Event>;
  access: readonly Role[];
  /** Whether the frame counts as activity for a staff session's idle timeout. */
  extendsSession: boolean;
  handle(input: ClientEventInput<Event>, dependencies: Dependencies): Promise<void>;
}

/** Infers the handler's types from the schema. */
export function defineClientEvent<Event extends {type: string}>(
  handler: ClientEventHandler<Event>,
): ClientEventHandler {
  return handler;
}
