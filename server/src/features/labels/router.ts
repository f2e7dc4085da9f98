import type {Feature} from '../Feature.ts';

export const labelsFeature: Feature = {
  name: 'labels',
  operations: [],
};
