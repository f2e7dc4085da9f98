import type {Config} from '../../config.ts';
import type {RoutingEngine, RoutingPriority} from './RoutingEngine.ts';
import {createValhallaEngine} from './valhalla/createValhallaEngine.ts';

export function createRoutingEngine(
  {ROUTING_TILES_DIRECTORY}: Config,
  priority: RoutingPriority,
): RoutingEngine {
  if (!ROUTING_TILES_DIRECTORY) {
    throw new Error('ROUTING_TILES_DIRECTORY is not set');
  }
  return createValhallaEngine(ROUTING_TILES_DIRECTORY, priority);
}
