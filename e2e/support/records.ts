import {DEMO_ADDRESSES} from '../../server/dev/demoAddresses';
import {TODAY} from '../../server/dev/e2e-host/startTime';
import type {ApiClient} from './apiClient';
import {getDemoAddress} from './host';

interface SavedRecord {
  id: string;
  updatedAt: string;
}

export async function saveCompany(api: ApiClient) {
  await api.put('/company', {
    name: 'Harbour City Couriers',
    phone: '02 5550 1234',
    depotAddress: await getDemoAddress(DEMO_ADDRESSES.depot),
  });
}

export function createRateCard(api: ApiClient, overrides = {}) {
  return api.post<SavedRecord>('/rate-cards', {
    name: 'Standard business',
    baseFee: 2000,
    perKm: 150,
    perItem: 500,
    minCharge: 0,
    ...overrides,
  });
}

export function createCustomer(api: ApiClient, overrides = {}) {
  return api.post<SavedRecord>('/customers', {
    name: 'Linh Nguyen',
    phone: '0491 570 006',
    isBusiness: false,
    ...overrides,
  });
}

export function createDriver(api: ApiClient, overrides = {}) {
  return api.post<SavedRecord>('/drivers', {
    name: "Jack O'Brien",
    phone: '0491 570 156',
    licenceNo: '12345678',
    employmentType: 'full_time',
    bankBsb: '062000',
    bankAccount: '10203040',
    ...overrides,
  });
}

export function createVehicle(api: ApiClient, overrides = {}) {
  return api.post<SavedRecord>('/vehicles', {
    rego: 'CX81LM',
    capacityM3: 18,
    maxWeightKg: 1500,
    maxStops: 20,
    schedule: {days: [1, 2, 3, 4, 5, 6, 7], start: '07:00', end: '18:00'},
    ...overrides,
  });
}

interface BookingOptions extends Record<string, unknown> {
  customerId?: string;
  customerName?: string;
  /** One of DEMO_ADDRESSES. */
  dropoff?: string;
}

/** Creates today's delivery from the warehouse, for a new customer by default. Call `saveCompany` first. */
export async function createBooking(
  api: ApiClient,
  {
    customerId,
    customerName = 'Linh Nguyen',
    dropoff = DEMO_ADDRESSES.newtown,
    ...overrides
  }: BookingOptions = {},
) {
  return api.post<SavedRecord & {ref: string}>('/bookings', {
    kind: 'delivery',
    customerId: customerId ?? (await createCustomer(api, {name: customerName})).id,
    useWarehouse: true,
    pickupAddress: await getDemoAddress(DEMO_ADDRESSES.depot),
    dropoffAddress: await getDemoAddress(dropoff),
    jobType: 'parcel',
    items: [{description: 'Carton', qty: 1, weightKg: 10, volumeM3: 0.1}],
    shippingLabel: false,
    paymentType: 'prepaid',
    amount: 4500,
    deliveryDate: TODAY,
    windowStart: '12:00',
    windowEnd: '16:00',
    ...overrides,
  });
}
