import {isOnline} from '../../lib/presence.ts';
import type {vehicleStates} from '../vehicles/tables.ts';
import type {VehicleState} from './schemas.ts';

/** `row` is null for a vehicle that has never pinged. */
export function toVehicleState(
  row: typeof vehicleStates.$inferSelect | null,
  now: Date,
): VehicleState {
  if (!row) {
    return {online: false, lastPingAt: null, position: null, speedKmh: null, batteryPct: null};
  }
  const {lastPingAt, positionAt, lat, lng, speedKmh, batteryPct} = row;
  const position = positionAt && lat !== null && lng !== null ? {lat, lng, at: positionAt} : null;
  return {online: isOnline(lastPingAt, now), lastPingAt, position, speedKmh, batteryPct};
}
