import {buildAddress, insertDriver, insertToken, insertVehicle} from './factories.ts';
import {server} from './testServer.ts';

/** Inserts a vehicle with a driver and a tracker token. */
export async function insertTrackedVehicle() {
  const {id: driverId} = await insertDriver();
  const {id: vehicleId} = await insertVehicle({driverId});
  const token = await insertToken('tracker', vehicleId);
  return {
    /** Spread into a booking to assign it. */
    assignment: {driverId, vehicleId},
    vehicleId,
    token,
    /** Reports a position `distanceKm` north of the depot, at the clock's time unless `fields` has one. */
    sendPing(distanceKm: number, fields: Record<string, string | number> = {}) {
      const {lat, lng} = buildAddress(distanceKm);
      return server.anonymousApi
        .post('/tracking/osmand')
        .type('form')
        .send({id: token, lat, lon: lng, ...fields});
    },
    getVehicle: async () => (await server.dispatcherApi.get(`/vehicles/${vehicleId}`)).body,
  };
}

/** Returns the Unix time `minuteCount` minutes from the clock's time. */
export function getTimestamp(minuteCount: number) {
  return server.clock.now().getTime() / 1000 + minuteCount * 60;
}
