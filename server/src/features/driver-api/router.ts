import type {Feature} from '../Feature.ts';

export const driverApiFeature: Feature = {
  name: 'driver-api',
  operations: [],
};
