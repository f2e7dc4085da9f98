import type {
  Address,
  BiometricKeyList,
  Company,
  Driver,
  DriverList,
  StaffUser,
  StaffUserList,
} from '@/shared/api/generated/api.schemas';
import type {CannedResponses} from '../createFakeApi';

export function buildAddress(overrides: Partial<Address> = {}): Address {
  return {
    text: '12 Bourke Road, Alexandria NSW 2015',
    lat: -33.91,
    lng: 151.195,
    placeId: 'depot',
    ...overrides,
  };
}

export function buildStaffUser(overrides: Partial<StaffUser> = {}): StaffUser {
  return {
    id: 'staff-1',
    email: 'priya@example.com',
    name: 'Priya Nair',
    role: 'admin',
    biometricEnabled: false,
    active: true,
    updatedAt: '2027-01-12T00:00:00.000Z',
    ...overrides,
  };
}

export function buildDriver(overrides: Partial<Driver> = {}): Driver {
  return {
    id: 'driver-1',
    name: "Jack O'Brien",
    phone: '+61491570156',
    licenceNo: '12345678',
    employmentType: 'full_time',
    online: true,
    lastSeen: '2027-01-12T00:00:00.000Z',
    vehicle: {id: 'vehicle-1', rego: 'CX81LM'},
    active: true,
    updatedAt: '2027-01-12T00:00:00.000Z',
    ...overrides,
  };
}

export const companyResponses: CannedResponses = {
  'GET /company': {
    name: 'Harbour City Couriers',
    phone: '+61255501234',
    depotAddress: buildAddress(),
  } satisfies Company,
  'GET /drivers': {items: [buildDriver()], nextCursor: null} satisfies DriverList,
  'GET /drivers/driver-1': buildDriver(),
  'GET /staff': {items: [buildStaffUser()], nextCursor: null} satisfies StaffUserList,
  'GET /auth/biometric-keys': {items: [], nextCursor: null} satisfies BiometricKeyList,
  'POST /auth/logout': undefined,
};
