import type {Feature} from '../Feature.ts';

export const runSheetsFeature: Feature = {
  name: 'run-sheets',
  operations: [],
};
