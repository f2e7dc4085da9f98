import type {ProposedRoute} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {formatDistance} from '@/shared/lib/numbers';
import {joinParts} from '@/shared/lib/text';
import type {Palette} from '@/shared/theme/palettes';

export function getRouteColor({series, primary}: Palette, routeIndex: number): string {
  return series[routeIndex % series.length] ?? primary;
}

/** The load is whichever of volume and weight is closer to the vehicle's limit. */
export function describeProposedRoute({
  vehicle,
  stops,
  distanceKm,
  peakVolumeM3,
  peakWeightKg,
}: ProposedRoute): string {
  const percentage = Math.round(
    100 * Math.max(peakVolumeM3 / vehicle.capacityM3, peakWeightKg / vehicle.maxWeightKg),
  );
  return joinParts(
    i18n.t('bookingTerms:stopCount', {count: stops.length}),
    formatDistance(distanceKm),
    i18n.t('dayPlan:preview.load', {percentage}),
  );
}
