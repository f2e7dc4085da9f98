import {isEqual} from 'es-toolkit';
import type {Route, RouteOptimisation} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {formatDuration} from '@/shared/lib/formatDuration';
import {formatDistance} from '@/shared/lib/numbers';

export interface OptimisationResult extends RouteOptimisation {
  previousRoute: Route;
}

export function getStopIds(route: Route): string[] {
  return route.stops.map(stop => stop.id);
}

export function isRouteChanged({route, previousRoute}: OptimisationResult): boolean {
  return (
    route.avoidTolls !== previousRoute.avoidTolls ||
    !isEqual(getStopIds(route), getStopIds(previousRoute))
  );
}

/** Words the outcome: "Optimised: 4.2 km shorter, 11 min less driving". */
export function describeOptimisation(result: OptimisationResult): string {
  if (!isRouteChanged(result)) {
    return i18n.t('routes:optimisation.unchanged');
  }
  const {route, previousRoute, savedKm, savedMinutes} = result;
  // A new order has no live ETAs until the next position, so its lateness is not comparable with theirs.
  const hadLiveEtas = previousRoute.stops.some(stop => stop.liveEta !== null);
  const fixedStopCount = hadLiveEtas ? 0 : previousRoute.lateStopCount - route.lateStopCount;
  const distance = formatDistance(Math.abs(savedKm));
  const duration = formatDuration(Math.abs(savedMinutes));
  const changes = [
    fixedStopCount > 0 && i18n.t('routes:optimisation.fewerLate', {count: fixedStopCount}),
    savedKm > 0 && i18n.t('routes:optimisation.shorter', {distance}),
    savedKm < 0 && i18n.t('routes:optimisation.longer', {distance}),
    savedMinutes > 0 && i18n.t('routes:optimisation.quicker', {duration}),
    savedMinutes < 0 && i18n.t('routes:optimisation.slower', {duration}),
  ].filter(Boolean);
  const tolledOutcome = previousRoute.avoidTolls ? 'doneWithTolls' : 'done';
  const outcome = i18n.t(`routes:optimisation.${route.avoidTolls ? 'doneNoTolls' : tolledOutcome}`);
  return changes.length > 0 ? `${outcome}: ${changes.join(', ')}` : outcome;
}
