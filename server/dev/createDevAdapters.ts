import path from 'node:path';
import {createValhallaEngine} from '../src/adapters/routing/valhalla/createValhallaEngine.ts';
import type {Adapters} from '../src/dependencies.ts';
import {systemClock} from '../src/lib/clock.ts';
import {createLogger} from '../src/logger.ts';
import {buildDemoTiles, CACHE_DIRECTORY} from './demoMap.ts';
import {smsStandIn} from './stand-ins/smsStandIn.ts';
import {weatherStandIn} from './stand-ins/weatherStandIn.ts';

/** The real Valhalla on the demo map, with stand-ins for SMS and weather. */
export async function createDevAdapters(): Promise<Adapters> {
  const tilesDirectory = await buildDemoTiles();
  return {
    clock: systemClock,
    logger: createLogger('warn'),
    routingEngine: createValhallaEngine(tilesDirectory, 'interactive'),
    backgroundRoutingEngine: createValhallaEngine(tilesDirectory, 'background'),
    smsGateway: smsStandIn,
    weatherProvider: weatherStandIn,
    encryptionKey: Buffer.alloc(32, 'development'),
    attachmentsDirectory: path.join(CACHE_DIRECTORY, 'attachments'),
  };
}
