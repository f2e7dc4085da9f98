import type {Feature} from '../Feature.ts';

export const driversFeature: Feature = {
  name: 'drivers',
  operations: [],
};
