import type {CapacityLimit, DriverLoad, VehicleLimits} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {formatDate} from '@/shared/lib/formatDate';
import {formatVolume, formatWeight} from '@/shared/lib/numbers';

interface LimitUsage {
  used: number;
  maximum: number;
  format: (value: number) => string;
}

function formatStopCount(count: number): string {
  return i18n.t('bookingTerms:stopCount', {count});
}

export function getLimitUsage(
  load: DriverLoad,
  vehicle: VehicleLimits,
  limit: CapacityLimit,
): LimitUsage {
  return {
    volume: {used: load.peakVolumeM3, maximum: vehicle.capacityM3, format: formatVolume},
    weight: {used: load.peakWeightKg, maximum: vehicle.maxWeightKg, format: formatWeight},
    stops: {used: load.stopCount, maximum: vehicle.maxStops, format: formatStopCount},
  }[limit];
}

/** Words a capacity warning: "CX81LM would be 3.4 m³ over capacity. Assigning anyway is…" */
export function describeOverloads(overloads: DriverLoad[]): string {
  const key = overloads.length > 1 ? 'overloadOnDate' : 'overload';
  const sentences = overloads.flatMap(load => {
    const {vehicle} = load;
    if (!vehicle) {
      return [];
    }
    const excesses = load.exceededLimits.map(limit => {
      const {used, maximum, format} = getLimitUsage(load, vehicle, limit);
      return format(used - maximum);
    });
    return i18n.t(`bookings:capacity.${key}`, {
      rego: vehicle.rego,
      excess: excesses.join(i18n.t('bookings:capacity.separator')),
      date: formatDate(load.date, 'short'),
    });
  });
  return [...sentences, i18n.t('bookings:capacity.recorded')].join(' ');
}
