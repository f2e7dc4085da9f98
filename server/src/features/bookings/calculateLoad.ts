import {round, sumBy} from 'es-toolkit';
import type {CapacityLimit, DriverLoad, VehicleLimits} from './capacitySchemas.ts';

/** Sums are rounded so that floating-point error cannot put an exact fit over the limit. */
const LOAD_PRECISION = 6;

/** A booking's goods, with the positions of its stops if it is on a route. */
export interface Cargo {
  volumeM3: number;
  weightKg: number;
  routeId: string | null;
  pickupSeq: number | null;
  dropoffSeq: number | null;
}

export interface RouteSize {
  id: string;
  stopCount: number;
}

type Load = Pick<DriverLoad, 'peakVolumeM3' | 'peakWeightKg' | 'stopCount'>;
type Measure = 'volumeM3' | 'weightKg';

/** Cargo without a pickup stop is aboard from the start, and without a drop-off stop until the end. */
function calculateRoutePeak(routeCargo: Cargo[], measure: Measure): number {
  // Indexing by seq orders the changes without a sort. A stop without this cargo leaves a hole.
  const changesBySeq: (number | undefined)[] = [];
  for (const {pickupSeq, dropoffSeq, [measure]: amount} of routeCargo) {
    const loadingSeq = pickupSeq ?? 0;
    changesBySeq[loadingSeq] = (changesBySeq[loadingSeq] ?? 0) + amount;
    if (dropoffSeq !== null) {
      changesBySeq[dropoffSeq] = (changesBySeq[dropoffSeq] ?? 0) - amount;
    }
  }
  let current = 0;
  let peak = 0;
  for (const change of changesBySeq) {
    current += change ?? 0;
    peak = Math.max(peak, current);
  }
  return peak;
}

/**
 * Returns one driver's load for a day. `routes` are driven one after another. Cargo that is on none
 * of them has no stop order, so it counts as one stop and as aboard all day.
 */
export function calculateLoad(dayCargo: Cargo[], routes: RouteSize[]): Load {
  const cargoByRouteId = new Map<string | null, Cargo[]>(routes.map(route => [route.id, []]));
  const unrouted: Cargo[] = [];
  for (const cargo of dayCargo) {
    (cargoByRouteId.get(cargo.routeId) ?? unrouted).push(cargo);
  }
  const calculatePeak = (measure: Measure): number => {
    const routePeaks = [...cargoByRouteId.values()].map(cargo =>
      calculateRoutePeak(cargo, measure),
    );
    const unroutedTotal = sumBy(unrouted, cargo => cargo[measure]);
    return round(Math.max(0, ...routePeaks) + unroutedTotal, LOAD_PRECISION);
  };
  return {
    peakVolumeM3: calculatePeak('volumeM3'),
    peakWeightKg: calculatePeak('weightKg'),
    stopCount: sumBy(routes, route => route.stopCount) + unrouted.length,
  };
}

export function getExceededLimits(load: Load, vehicle: VehicleLimits): CapacityLimit[] {
  const limits: CapacityLimit[] = [];
  if (load.peakVolumeM3 > vehicle.capacityM3) {
    limits.push('volume');
  }
  if (load.peakWeightKg > vehicle.maxWeightKg) {
    limits.push('weight');
  }
  if (load.stopCount > vehicle.maxStops) {
    limits.push('stops');
  }
  return limits;
}
