import type {StopFunction} from '../../src/features/Feature.ts';
import {startPeriodicTask} from '../../src/jobs/startPeriodicTask.ts';
import type {RunningServer} from '../../src/startServer.ts';
import {listDemoVehicles} from '../seed/demoFleet.ts';
import {createSimulatedVehicle} from './createSimulatedVehicle.ts';

const PING_INTERVAL_MS = 5000;

/** Drives the demo's vehicles along today's routes. A vehicle that cannot be started stays offline. */
export async function startFleetSimulator(server: RunningServer): Promise<StopFunction> {
  const {database, logger} = server.dependencies;
  const demoVehicles = await listDemoVehicles(database);
  const stopFunctions: StopFunction[] = [];
  for (const vehicle of demoVehicles.filter(({isOffline}) => !isOffline)) {
    try {
      const run = await createSimulatedVehicle(server, vehicle);
      stopFunctions.push(
        startPeriodicTask({name: 'simulateVehicle', intervalMs: PING_INTERVAL_MS, run}, logger),
      );
    } catch (error) {
      logger.warn({err: error, vehicleId: vehicle.id}, 'Vehicle simulation failed to start');
    }
  }
  return async () => {
    for (const stop of stopFunctions) {
      await stop();
    }
  };
}
