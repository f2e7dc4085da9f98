import type {TracePoint} from '../../adapters/routing/RoutingEngine.ts';
import {getDistanceMetres} from '../../lib/geo.ts';
import {ONLINE_TIMEOUT_MS} from '../../lib/presence.ts';
import {MAX_SPEED_KMH} from './validateReport.ts';

/** Movement within this radius is GPS noise. */
const NOISE_RADIUS_METRES = 75;
const MIN_PARKED_DURATION_MS = 3 * 60_000;
/** The longest run of wrong positions that is removed without leaving a gap. */
const MAX_OUTLIER_COUNT = 3;

/** The mean position of consecutive pings that lie within the noise radius, from `at` to `endedAt`. */
export interface PingCluster extends TracePoint {
  endedAt: Date;
}

interface SegmentedTrail {
  /** Continuous driving. A trip ends where the vehicle parked or the tracker went silent. */
  trips: TracePoint[][];
  parkedPeriods: PingCluster[];
}

function isPossibleMove(from: TracePoint, to: TracePoint): boolean {
  const elapsedHours = (to.at.getTime() - from.at.getTime()) / 3_600_000;
  return getDistanceMetres(from, to) <= NOISE_RADIUS_METRES + MAX_SPEED_KMH * 1000 * elapsedHours;
}

/** Removes each jump after which the pings return to where the vehicle can be. */
function removeOutliers(pings: TracePoint[]): TracePoint[] {
  const keptPings: TracePoint[] = [];
  for (const [index, ping] of pings.entries()) {
    const previous = keptPings.at(-1);
    const isOutlier =
      previous !== undefined &&
      !isPossibleMove(previous, ping) &&
      pings
        .slice(index + 1, index + 1 + MAX_OUTLIER_COUNT)
        .some(next => isPossibleMove(previous, next));
    if (!isOutlier) {
      keptPings.push(ping);
    }
  }
  return keptPings;
}

function clusterPings(pings: TracePoint[]): PingCluster[] {
  const clusters: (PingCluster & {pingCount: number})[] = [];
  for (const ping of pings) {
    const cluster = clusters.at(-1);
    if (cluster && getDistanceMetres(cluster, ping) <= NOISE_RADIUS_METRES) {
      cluster.pingCount += 1;
      cluster.lat += (ping.lat - cluster.lat) / cluster.pingCount;
      cluster.lng += (ping.lng - cluster.lng) / cluster.pingCount;
      cluster.endedAt = ping.at;
    } else {
      clusters.push({...ping, endedAt: ping.at, pingCount: 1});
    }
  }
  return clusters;
}

function isParked({at, endedAt}: PingCluster): boolean {
  return endedAt.getTime() - at.getTime() >= MIN_PARKED_DURATION_MS;
}

function isGap(from: PingCluster, to: PingCluster): boolean {
  const silenceMs = to.at.getTime() - from.endedAt.getTime();
  return silenceMs > ONLINE_TIMEOUT_MS || !isPossibleMove({...from, at: from.endedAt}, to);
}

/** Divides a day's `pings`, in time order, into trips and parked periods. */
export function segmentTrail(pings: TracePoint[]): SegmentedTrail {
  const clusters = clusterPings(removeOutliers(pings));
  const trips: TracePoint[][] = [];
  for (const [index, cluster] of clusters.entries()) {
    const previous = clusters[index - 1];
    if (!previous || isGap(previous, cluster)) {
      trips.push([]);
    }
    trips.at(-1)?.push(cluster);
    if (isParked(cluster)) {
      trips.push([{...cluster, at: cluster.endedAt}]);
    }
  }
  return {trips: trips.filter(trip => trip.length > 1), parkedPeriods: clusters.filter(isParked)};
}
