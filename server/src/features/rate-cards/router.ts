import type {Feature} from '../Feature.ts';

export const rateCardsFeature: Feature = {
  name: 'rate-cards',
  operations: [],
};
