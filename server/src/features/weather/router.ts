import type {Feature} from '../Feature.ts';

export const weatherFeature: Feature = {
  name: 'weather',
  operations: [],
};
