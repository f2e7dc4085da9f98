import {clamp} from 'es-toolkit';
import type {Problem, Stop} from '../problem.ts';
import {getItem} from './getItem.ts';
import {MAX_TIME, UNREACHABLE_DURATION, Visit} from './Visit.ts';

/** A visit without a `locationIndex` is the open end of a route, which takes no time to reach. */
export type VisitFactory = (stop: Partial<Stop>, stopIndex?: number) => Visit;

/** The visits share one duration matrix, and count time from the earliest vehicle start. */
export function createVisitFactory({durations, vehicles}: Problem): VisitFactory {
  const timeOrigin = Math.min(...vehicles.map(vehicle => vehicle.startTime));
  const openEndIndex = durations.length;
  const rows = [...durations, []].map(row =>
    Int32Array.from([...row, 0], duration => duration ?? UNREACHABLE_DURATION),
  );

  function toPlanTime(time: number): number {
    return Math.round(clamp(time - timeOrigin, -MAX_TIME, MAX_TIME));
  }

  return ({locationIndex = openEndIndex, serviceDuration = 0, window}, stopIndex = -1) =>
    new Visit({
      stopIndex,
      locationIndex,
      serviceDuration,
      durations: getItem(rows, locationIndex),
      windowStart: toPlanTime(window?.start ?? timeOrigin),
      windowEnd: toPlanTime(window?.end ?? Infinity),
    });
}
