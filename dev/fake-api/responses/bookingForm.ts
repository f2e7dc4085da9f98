import type {CannedResponses} from '../createFakeApi';

export const bookingFormResponses: CannedResponses = {};
