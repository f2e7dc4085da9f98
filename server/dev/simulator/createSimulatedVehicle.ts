import {getVehicle} from '../../src/features/vehicles/listVehicles.ts';
import type {Coordinates} from '../../src/lib/geo.ts';
import type {RunningServer} from '../../src/startServer.ts';
import {DEMO_ADDRESSES} from '../demoAddresses.ts';
import {getDemoAddress} from '../demoMap.ts';
import type {DemoVehicle} from '../seed/demoFleet.ts';
import {callApi} from './callApi.ts';
import {createDriverApp} from './createDriverApp.ts';
import {createSimulatedDriver} from './createSimulatedDriver.ts';
import {getTrackerToken} from './driverTokens.ts';

/** Returns a function that moves the vehicle on from its last position and reports the new one. */
export async function createSimulatedVehicle(
  server: RunningServer,
  vehicle: DemoVehicle,
): Promise<() => Promise<void>> {
  const trackerToken = await getTrackerToken(server, vehicle.id);
  const advanceDriver = vehicle.driverId
    ? createSimulatedDriver(
        server.dependencies,
        await createDriverApp(server, vehicle.driverId),
        vehicle,
      )
    : null;
  let position: Coordinates =
    (await getVehicle(server.dependencies, vehicle.id)).position ??
    getDemoAddress(DEMO_ADDRESSES.depot);

  return async () => {
    const {lat, lng, speedKmh} = (await advanceDriver?.(position)) ?? {...position, speedKmh: 0};
    position = {lat, lng};
    const location = {
      coords: {latitude: lat, longitude: lng, speed: speedKmh / 3.6},
      battery: {level: vehicle.batteryPct / 100},
    };
    await callApi(server.url, {
      method: 'POST',
      path: '/tracking/osmand',
      body: {device_id: trackerToken, location},
    });
  };
}
