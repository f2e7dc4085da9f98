import type {Config} from '../../config.ts';
import {createOsrmEngine} from './osrm/createOsrmEngine.ts';
import type {RoutingEngine, RoutingPriority} from './RoutingEngine.ts';
import {createValhallaEngine} from './valhalla/createValhallaEngine.ts';

export function createRoutingEngine(
  {OSRM_URL, ROUTING_TILES_DIRECTORY}: Config,
  priority: RoutingPriority,
): RoutingEngine {
  if (OSRM_URL) {
    return createOsrmEngine(OSRM_URL);
  }
  if (!ROUTING_TILES_DIRECTORY) {
    throw new Error('Neither ROUTING_TILES_DIRECTORY nor OSRM_URL is set');
  }
  return createValhallaEngine(ROUTING_TILES_DIRECTORY, priority);
}
