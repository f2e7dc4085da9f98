import type {Feature} from '../Feature.ts';

export const bookingsFeature: Feature = {
  name: 'bookings',
  operations: [],
};
