import type {Feature} from '../Feature.ts';

export const dispatchFeature: Feature = {
  name: 'dispatch',
  operations: [],
};
