import {range} from 'es-toolkit';
import type {Dependencies} from '../../dependencies.ts';
import {addDays, toBusinessDate} from '../../lib/businessTime.ts';
import {getCompany} from '../company/getCompany.ts';
import {toPointKey} from '../travel-times/pointKey.ts';
import {enqueueTravelMatrices} from '../travel-times/travelMatrixJob.ts';
import {listLocations, listUnroutedBookings, MAX_STORED_LOCATION_COUNT} from './planInputs.ts';

/** Today and the next three days, so that Monday is ready on Friday. */
const DAY_COUNT = 4;
/** Below the priority of any route's matrix. */
const PRIORITY = -2;

/**
 * Returns a task that queues the travel times of each coming day that has gained a location. It reads
 * the bookings, so those written by another system count too. A day over the limit is skipped.
 */
export function createPrecomputeTask({
  database,
  jobQueue,
  clock,
  routingEngine,
}: Dependencies): () => Promise<void> {
  const queuedKeysByOffset = new Map<number, Set<string>>();
  return async () => {
    const {depotAddress} = await getCompany(database);
    if (!depotAddress || routingEngine.hasFastMatrix) {
      return;
    }
    for (const offset of range(DAY_COUNT)) {
      const locations = listLocations(
        await listUnroutedBookings(database, addDays(toBusinessDate(clock.now()), offset)),
      );
      const points = [depotAddress, ...locations];
      const keys = points.map(toPointKey);
      const hasNewPoint = keys.some(key => !queuedKeysByOffset.get(offset)?.has(key));
      if (hasNewPoint && locations.length > 0 && locations.length <= MAX_STORED_LOCATION_COUNT) {
        await enqueueTravelMatrices(database, jobQueue, [
          {points, avoidTolls: false, priority: PRIORITY - offset},
        ]);
        queuedKeysByOffset.set(offset, new Set(keys));
      }
    }
  };
}
