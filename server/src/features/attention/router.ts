import type {Feature} from '../Feature.ts';

export const attentionFeature: Feature = {
  name: 'attention',
  operations: [],
};
