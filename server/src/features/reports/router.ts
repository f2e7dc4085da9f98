import type {Feature} from '../Feature.ts';

export const reportsFeature: Feature = {
  name: 'reports',
  operations: [],
};
