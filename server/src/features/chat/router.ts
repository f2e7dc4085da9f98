import type {Feature} from '../Feature.ts';

export const chatFeature: Feature = {
  name: 'chat',
  operations: [],
};
