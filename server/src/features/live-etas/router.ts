import type {Feature} from '../Feature.ts';
import {bookingLateEventSchema} from './schemas.ts';

export const liveEtasFeature: Feature = {
  name: 'live-etas',
  operations: [],
  serverEvents: [bookingLateEventSchema],
};
