import {round, sumBy} from 'es-toolkit';
import {RoutingError, type TracePoint} from '../../adapters/routing/RoutingEngine.ts';
import {encodePolyline, getDistanceMetres} from '../../lib/geo.ts';
import type {TraceMatcher} from './createCachedMatcher.ts';
import type {Trail} from './schemas.ts';
import {segmentTrail} from './segmentTrail.ts';

type MeasuredSection = Trail['sections'][number] & {distanceMetres: number};

function toUnmatchedSection(trip: TracePoint[]): MeasuredSection {
  return {
    polyline: encodePolyline(trip),
    distanceMetres: sumBy(trip, (point, index) =>
      getDistanceMetres(trip[index - 1] ?? point, point),
    ),
    isMatched: false,
  };
}

/** Joins the points with straight lines if routing is unavailable or the trip is off the road map. */
async function matchTrip(matcher: TraceMatcher, trip: TracePoint[]): Promise<MeasuredSection[]> {
  const legs = await matcher.matchTrace(trip).catch((error: unknown) => {
    if (error instanceof RoutingError) {
      return [];
    }
    throw error;
  });
  return legs.length > 0
    ? legs.map(leg => ({...leg, isMatched: true}))
    : [toUnmatchedSection(trip)];
}

/** Matches `pings`, in time order, to roads. */
export async function buildTrail(matcher: TraceMatcher, pings: TracePoint[]): Promise<Trail> {
  const {trips, parkedPeriods} = segmentTrail(pings);
  const sections = (await Promise.all(trips.map(trip => matchTrip(matcher, trip)))).flat();
  return {
    distanceKm: round(sumBy(sections, section => section.distanceMetres) / 1000, 1),
    startedAt: pings[0]?.at ?? null,
    endedAt: pings.at(-1)?.at ?? null,
    sections,
    parkedPeriods: parkedPeriods.map(({lat, lng, at, endedAt}) => ({
      lat,
      lng,
      startedAt: at,
      endedAt,
    })),
  };
}
