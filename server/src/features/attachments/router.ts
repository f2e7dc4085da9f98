import type {Feature} from '../Feature.ts';

export const attachmentsFeature: Feature = {
  name: 'attachments',
  operations: [],
};
