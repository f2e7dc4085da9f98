import type {Feature} from '../Feature.ts';

export const travelTimesFeature: Feature = {
  name: 'travel-times',
  operations: [],
};
