import type {StopFunction} from '../../src/features/Feature.ts';
import {startPeriodicTask} from '../../src/jobs/startPeriodicTask.ts';
import type {RunningServer} from '../../src/startServer.ts';
import {listDemoVehicles} from '../seed/demoFleet.ts';
import {RevokedTokenError} from './callApi.ts';
import {createSimulatedVehicle} from './createSimulatedVehicle.ts';

const PING_INTERVAL_MS = 5000;

/** A user who replaces a key or retires the vehicle ends its simulation, which is not a failure. */
function runUntilRevoked(advanceVehicle: () => Promise<void>): () => Promise<void> {
  let isRevoked = false;
  return async () => {
    if (isRevoked) {
      return;
    }
    await advanceVehicle().catch((error: unknown) => {
      if (!(error instanceof RevokedTokenError)) {
        throw error;
      }
      isRevoked = true;
    });
  };
}

/** Drives the demo's vehicles along today's routes. A vehicle that cannot be started stays offline. */
export async function startFleetSimulator(server: RunningServer): Promise<StopFunction> {
  const {database, logger} = server.dependencies;
  const demoVehicles = await listDemoVehicles(database);
  const stopFunctions: StopFunction[] = [];
  for (const vehicle of demoVehicles.filter(({isOffline}) => !isOffline)) {
    try {
      const run = runUntilRevoked(await createSimulatedVehicle(server, vehicle));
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
