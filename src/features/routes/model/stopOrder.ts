import {sortBy} from 'es-toolkit';
import type {RouteStop} from '@/shared/api/generated/api.schemas';

export type MoveOffset = -1 | 1;

/** Returns the stop ids with `stopId` moved by `offset`, or null if that leaves the route. */
export function getMovedStopIds(
  stops: RouteStop[],
  stopId: string,
  offset: MoveOffset,
): string[] | null {
  const stopIds = stops.map(stop => stop.id);
  const fromIndex = stopIds.indexOf(stopId);
  if (fromIndex === -1 || stops[fromIndex + offset] === undefined) {
    return null;
  }
  stopIds.splice(fromIndex, 1);
  stopIds.splice(fromIndex + offset, 0, stopId);
  return stopIds;
}

export function sortStops(stops: RouteStop[], stopIds: string[]): RouteStop[] {
  const indexById = new Map(stopIds.map((id, index) => [id, index]));
  return sortBy(stops, [stop => indexById.get(stop.id) ?? stops.length]);
}

/** Keeps the identity of each stop whose number is unchanged, so that its row is not rendered again. */
export function renumberStops(stops: RouteStop[]): RouteStop[] {
  return stops.map((stop, index) => (stop.seq === index + 1 ? stop : {...stop, seq: index + 1}));
}

/** Returns the stop before the first unfinished one, or undefined unless the route is in progress. */
export function findLastVisitedStop(stops: RouteStop[]): RouteStop | undefined {
  const nextIndex = stops.findIndex(stop => !stop.isFinished);
  return nextIndex > 0 ? stops[nextIndex - 1] : undefined;
}
