import type {Feature} from '../Feature.ts';

export const placesFeature: Feature = {
  name: 'places',
  operations: [],
};
