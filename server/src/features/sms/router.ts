import type {Feature} from '../Feature.ts';

export const smsFeature: Feature = {
  name: 'sms',
  operations: [],
};
