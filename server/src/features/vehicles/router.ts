import type {Feature} from '../Feature.ts';

export const vehiclesFeature: Feature = {
  name: 'vehicles',
  operations: [],
};
