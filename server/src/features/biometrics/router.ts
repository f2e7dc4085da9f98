import type {Feature} from '../Feature.ts';

export const biometricsFeature: Feature = {
  name: 'biometrics',
  operations: [],
};
