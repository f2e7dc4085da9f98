import type {Feature} from '../Feature.ts';

export const customerApiFeature: Feature = {
  name: 'customer-api',
  operations: [],
};
