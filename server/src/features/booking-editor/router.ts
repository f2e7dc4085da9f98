import type {Feature} from '../Feature.ts';

export const bookingEditorFeature: Feature = {
  name: 'booking-editor',
  operations: [],
};
