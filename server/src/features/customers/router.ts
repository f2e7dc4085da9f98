import type {Feature} from '../Feature.ts';

export const customersFeature: Feature = {
  name: 'customers',
  operations: [],
};
