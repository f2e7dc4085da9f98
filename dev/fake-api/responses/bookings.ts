import type {
  AssignmentOption,
  Booking,
  BookingEvent,
  BookingEventList,
  BookingPage,
  BulkResult,
} from '@/shared/api/generated/api.schemas';
import type {CannedResponses} from '../createFakeApi';
import {buildAddress} from './company';

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    ref: 'RB-10482',
    kind: 'delivery',
    customerId: 'customer-1',
    customer: {
      id: 'customer-1',
      name: 'Linh Nguyen',
      phone: '+61491570006',
      email: null,
      isBusiness: false,
      rateCardId: null,
    },
    contactName: null,
    contactPhone: null,
    pickupAddress: buildAddress(),
    dropoffAddress: buildAddress({
      text: '3/45 Bourke Street, Surry Hills NSW 2010',
      lat: -33.885,
      lng: 151.215,
      placeId: 'surry-hills',
    }),
    useWarehouse: true,
    distanceKm: 4.2,
    jobType: 'parcel',
    items: [{description: 'Carton', qty: 1, weightKg: 10, volumeM3: 0.1}],
    totalVolumeM3: 0.1,
    totalWeightKg: 10,
    shippingLabel: false,
    notes: null,
    paymentType: 'prepaid',
    codAmount: null,
    amount: 4500,
    status: 'pending',
    allowedStatuses: ['assigned', 'cancelled'],
    failedReason: null,
    failedNote: null,
    driverId: null,
    driver: null,
    vehicleId: null,
    vehicle: null,
    route: null,
    deliveryDate: '2027-01-12',
    windowStart: '10:00',
    windowEnd: '12:00',
    deliveredAt: null,
    timeliness: null,
    feedbackRating: null,
    createdBy: 'staff-1',
    createdAt: '2027-01-11T00:00:00.000Z',
    updatedAt: '2027-01-11T00:00:00.000Z',
    ...overrides,
  };
}

export function buildBookingPage(
  items: Booking[],
  overrides: Partial<BookingPage> = {},
): BookingPage {
  const statusCounts = {
    pending: 0,
    assigned: 0,
    in_transit: 0,
    delivered: 0,
    failed: 0,
    cancelled: 0,
  };
  for (const {status} of items) {
    statusCounts[status] += 1;
  }
  return {items, nextCursor: null, statusCounts, ...overrides};
}

export function buildBookingEvent(overrides: Partial<BookingEvent> = {}): BookingEvent {
  return {
    id: 1,
    bookingId: 'booking-1',
    at: '2027-01-11T00:00:00.000Z',
    actorId: 'staff-1',
    actorName: 'Priya Nair',
    type: 'created',
    detail: {},
    ...overrides,
  };
}

export function buildAssignmentOption(overrides: Partial<AssignmentOption> = {}): AssignmentOption {
  return {
    driverId: 'driver-1',
    driverName: "Jack O'Brien",
    online: true,
    date: '2027-01-12',
    vehicle: {id: 'vehicle-1', rego: 'CX81LM', capacityM3: 18, maxWeightKg: 1500, maxStops: 20},
    peakVolumeM3: 4,
    peakWeightKg: 200,
    stopCount: 3,
    exceededLimits: [],
    ...overrides,
  };
}

export function buildBulkResult(overrides: Partial<BulkResult> = {}): BulkResult {
  return {updatedIds: ['booking-1'], skipped: [], removedFromRouteIds: [], ...overrides};
}

export const bookingResponses: CannedResponses = {
  'GET /bookings': buildBookingPage([]),
  'GET /bookings/booking-1': buildBooking(),
  'GET /bookings/*/events': {
    items: [buildBookingEvent()],
    nextCursor: null,
  } satisfies BookingEventList,
};
