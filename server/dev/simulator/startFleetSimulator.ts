import type {StopFunction} from '../../src/features/Feature.ts';
import type {RunningServer} from '../../src/startServer.ts';

export function startFleetSimulator(_server: RunningServer): Promise<StopFunction> {
  return Promise.resolve(() => {});
}
