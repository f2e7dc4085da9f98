import type {Address, Company, StaffUser} from '@/shared/api/generated/api.schemas';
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

export const companyResponses: CannedResponses = {
  'GET /company': {
    name: 'Harbour City Couriers',
    phone: '+61255501234',
    depotAddress: buildAddress(),
  } satisfies Company,
  'POST /auth/logout': undefined,
};
