import type {Feature} from '../Feature.ts';

export const trackingFeature: Feature = {
  name: 'tracking',
  operations: [],
};
