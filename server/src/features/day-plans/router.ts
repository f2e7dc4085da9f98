import type {Feature} from '../Feature.ts';

export const dayPlansFeature: Feature = {
  name: 'day-plans',
  operations: [],
};
