import type {z} from 'zod';
import type {Dependencies} from '../dependencies.ts';
import type {Operation} from '../http/operation.ts';
import type {ClientEventHandler} from '../realtime/clientEvent.ts';

export type StopFunction = () => Promise<void> | void;

/** Everything that a feature directory adds to the server. */
export interface Feature {
  /** The OpenAPI tag, and so the name of the app's generated request module. */
  name: string;
  operations: Operation[];
  errorCodes?: string[];
  serverEvents?: z.ZodType[];
  clientEvents?: ClientEventHandler[];
  /** Starts job workers, listeners and timers. Returns the functions to call at shutdown. */
  start?: (dependencies: Dependencies) => Promise<StopFunction[]> | StopFunction[];
}
