import type {
  AccessTokenStatus,
  Attention,
  Trail,
  Vehicle,
  VehicleList,
  VehicleLoad,
} from '@/shared/api/generated/api.schemas';
import type {CannedResponses} from '../createFakeApi';

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: 'vehicle-1',
    rego: 'CX81LM',
    capacityM3: 18,
    maxWeightKg: 1500,
    maxStops: 20,
    schedule: {days: [1, 2, 3, 4, 5, 6], start: '07:00', end: '17:00'},
    driverId: 'driver-1',
    driver: {id: 'driver-1', name: "Jack O'Brien", online: true},
    rating: 4.8,
    active: true,
    updatedAt: '2027-01-12T00:00:00.000Z',
    online: true,
    lastPingAt: '2027-01-12T00:00:00.000Z',
    position: {lat: -33.89, lng: 151.2, at: '2027-01-12T00:00:00.000Z'},
    speedKmh: 42,
    batteryPct: 76,
    ...overrides,
  };
}

export function buildTrail(overrides: Partial<Trail> = {}): Trail {
  return {
    distanceKm: 0,
    startedAt: null,
    endedAt: null,
    sections: [],
    parkedPeriods: [],
    ...overrides,
  };
}

export function buildAttention(overrides: Partial<Attention> = {}): Attention {
  const emptyGroup = {count: 0, items: []};
  return {
    late: emptyGroup,
    unassigned: emptyGroup,
    failed: emptyGroup,
    offline: emptyGroup,
    ...overrides,
  };
}

export const fleetResponses: CannedResponses = {
  'GET /dispatch/attention': buildAttention(),
  'GET /vehicles/*': buildVehicle(),
  'GET /vehicles/*/load': {
    volumeM3: 12.6,
    weightKg: 740,
    stopCount: 7,
    bookingCount: 6,
  } satisfies VehicleLoad,
  'GET /vehicles/*/trail': buildTrail(),
  'GET /vehicles': {items: [buildVehicle()], nextCursor: null} satisfies VehicleList,
  'GET /vehicles/*/tracker-token': {isIssued: false} satisfies AccessTokenStatus,
  'GET /drivers/*/token': {isIssued: false} satisfies AccessTokenStatus,
};
