import type {Feature} from '../Feature.ts';

export const calendarFeature: Feature = {
  name: 'calendar',
  operations: [],
};
