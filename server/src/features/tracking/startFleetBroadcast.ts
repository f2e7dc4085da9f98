import type {Dependencies} from '../../dependencies.ts';
import {startPeriodicTask} from '../../jobs/startPeriodicTask.ts';
import {isOnline} from '../../lib/presence.ts';
import {driverPresence} from '../drivers/tables.ts';
import type {StopFunction} from '../Feature.ts';
import {vehicleStates} from '../vehicles/tables.ts';
import {toVehicleState} from './toVehicleState.ts';

const BROADCAST_INTERVAL_MS = 1000;

/** Returns a function that keeps the items that were not in its previous call, compared by value. */
function createChangeFilter(): <Item>(items: Item[]) => Item[] {
  let previousItems = new Map<string, unknown>();
  return items => {
    const currentItems = new Map(items.map(item => [JSON.stringify(item), item]));
    const changedEntries = [...currentItems].filter(([key]) => !previousItems.has(key));
    previousItems = currentItems;
    return changedEntries.map(([, item]) => item);
  };
}

/**
 * Sends this process's staff sockets what changed in each interval. Reading the state tables covers
 * the pings that other processes received, and the timeouts that no request announces.
 */
export function startFleetBroadcast({
  database,
  clock,
  sockets,
  logger,
}: Dependencies): StopFunction {
  const filterChangedVehicles = createChangeFilter();
  const filterChangedPresences = createChangeFilter();
  const filterChangedDrivers = createChangeFilter();

  async function broadcastChanges(): Promise<void> {
    const hasSockets = sockets.connections.size > 0;
    const stateRows = hasSockets ? await database.select().from(vehicleStates) : [];
    const presenceRows = hasSockets ? await database.select().from(driverPresence) : [];
    const now = clock.now();

    const states = stateRows.map(row => ({vehicleId: row.vehicleId, ...toVehicleState(row, now)}));
    const vehicles = filterChangedVehicles(states);
    const hasOnlineChange =
      filterChangedPresences(states.map(({vehicleId, online}) => ({vehicleId, online}))).length > 0;
    if (vehicles.length > 0) {
      sockets.broadcast(['staff'], {type: 'vehicle.ping', vehicles, hasOnlineChange});
    }
    const drivers = filterChangedDrivers(
      presenceRows.map(({driverId, lastSeen}) => ({driverId, online: isOnline(lastSeen, now)})),
    );
    if (drivers.length > 0) {
      sockets.broadcast(['staff'], {type: 'driver.presence', drivers});
    }
  }

  return startPeriodicTask(
    {name: 'broadcastFleetChanges', intervalMs: BROADCAST_INTERVAL_MS, run: broadcastChanges},
    logger,
  );
}
