import type {Route, RouteList, RouteStop} from '@/shared/api/generated/api.schemas';
import type {CannedResponses} from '../createFakeApi';
import {buildAddress} from './company';

export function buildRouteStop(
  seq: number,
  customerName: string,
  overrides: Partial<RouteStop> = {},
): RouteStop {
  return {
    id: `stop-${seq}`,
    seq,
    bookingId: `booking-${seq}`,
    booking: {
      id: `booking-${seq}`,
      ref: `RB-${10_000 + seq}`,
      status: 'assigned',
      customerName,
      customerPhone: '+61491570006',
      contactName: null,
      contactPhone: null,
      deliveredAt: null,
    },
    kind: 'dropoff',
    address: buildAddress({text: `${seq} King Street, Newtown NSW 2042`}),
    windowStart: '10:00',
    windowEnd: '12:00',
    travelSeconds: 600,
    serviceMinutes: 5,
    eta: '2027-01-11T23:30:00.000Z',
    liveEta: null,
    lateMinutes: 0,
    isFinished: false,
    isPrimary: true,
    isWarehouse: false,
    missingOtherEnd: null,
    ...overrides,
  };
}

export function buildRoute(overrides: Partial<Route> = {}): Route {
  const stops = overrides.stops ?? [
    buildRouteStop(1, 'Coastline Cafes'),
    buildRouteStop(2, 'Linh Nguyen'),
    buildRouteStop(3, 'Banksia Books'),
  ];
  return {
    id: 'route-1',
    date: '2027-01-12',
    startTime: '09:00',
    driverId: 'driver-1',
    driver: {id: 'driver-1', name: "Jack O'Brien"},
    jockeyId: null,
    jockey: null,
    vehicleId: 'vehicle-1',
    vehicle: {id: 'vehicle-1', rego: 'CX81LM'},
    stopCount: stops.length,
    finishedStopCount: 0,
    lateStopCount: 0,
    distanceKm: 21.6,
    drivingMinutes: 30,
    totalAmount: 114_000,
    avoidTolls: false,
    updatedAt: '2027-01-11T22:00:00.000Z',
    depotAddress: buildAddress(),
    polyline: '',
    isPathEstimated: false,
    stops,
    ...overrides,
  };
}

export function buildRouteList(overrides: Partial<RouteList> = {}): RouteList {
  return {items: [], nextCursor: null, unroutedCount: 0, freeVehicleCount: 0, ...overrides};
}

export const routeResponses: CannedResponses = {
  'GET /routes': buildRouteList(),
  'GET /routes/*': buildRoute(),
};
