import type {Feature} from '../Feature.ts';

export const notificationsFeature: Feature = {
  name: 'notifications',
  operations: [],
};
