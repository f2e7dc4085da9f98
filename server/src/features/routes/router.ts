import type {Feature} from '../Feature.ts';

export const routesFeature: Feature = {
  name: 'routes',
  operations: [],
};
