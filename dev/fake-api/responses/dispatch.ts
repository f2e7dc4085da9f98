import {range} from 'es-toolkit';
import type {DayCounts, DispatchSummary, LocalWeather} from '@/shared/api/generated/api.schemas';
import {addDays, getToday} from '@/shared/lib/businessTime';
import type {CannedResponses} from '../createFakeApi';

const statusCounts = {
  pending: 6,
  assigned: 18,
  in_transit: 11,
  delivered: 27,
  failed: 2,
  cancelled: 0,
};

function buildDayCounts(date: string): DayCounts {
  return {date, bookingCount: 64, deliveryCount: 49, collectionCount: 15, statusCounts};
}

export function buildDispatchSummary(overrides: Partial<DispatchSummary> = {}): DispatchSummary {
  return {
    date: getToday(),
    bookingCount: 64,
    completedCount: 27,
    statusCounts,
    driverCount: 12,
    onlineDriverCount: 9,
    activeVehicleCount: 8,
    offlineVehicleCount: 3,
    earnings: 428_600,
    lastSevenDays: range(-6, 1).map(offset => buildDayCounts(addDays(getToday(), offset))),
    ...overrides,
  };
}

export const dispatchResponses: CannedResponses = {
  'GET /dispatch/summary': () => buildDispatchSummary(),
  'GET /weather': {
    locality: 'Alexandria',
    condition: 'partly_cloudy',
    isDay: true,
    temperature: 26,
    minTemperature: 19,
    maxTemperature: 29,
    rainChancePct: 10,
  } satisfies LocalWeather,
};
