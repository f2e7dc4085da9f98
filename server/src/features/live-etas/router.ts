import type {Feature} from '../Feature.ts';

export const liveEtasFeature: Feature = {
  name: 'live-etas',
  operations: [],
};
