import {keyBy} from 'es-toolkit';
import {create} from 'zustand';
import type {Vehicle, VehiclePing} from '@/shared/api/generated/api.schemas';

/** The newest ping by vehicle id. Kept out of the query cache, which is persisted on every change. */
export const useLiveVehicleStore = create<Partial<Record<string, VehiclePing>>>(() => ({}));

export function storePings(pings: VehiclePing[]): void {
  useLiveVehicleStore.setState(keyBy(pings, ping => ping.vehicleId));
}

export function clearPings(): void {
  useLiveVehicleStore.setState({}, true);
}

/** Returns `vehicle` with the state of `ping`, unless the fetched state is the newer one. */
export function applyPing(vehicle: Vehicle, ping: VehiclePing | undefined): Vehicle {
  if (!ping?.lastPingAt) {
    return vehicle;
  }
  const isNewer = ping.lastPingAt > (vehicle.lastPingAt ?? '');
  const hasTimedOut = ping.lastPingAt === vehicle.lastPingAt && !ping.online;
  return isNewer || hasTimedOut ? {...vehicle, ...ping} : vehicle;
}

/** Renders the caller again for this vehicle's pings only. */
export function useVehiclePing(vehicleId: string): VehiclePing | undefined {
  return useLiveVehicleStore(pings => pings[vehicleId]);
}
