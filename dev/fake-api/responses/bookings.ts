import type {CannedResponses} from '../createFakeApi';

export const bookingResponses: CannedResponses = {};
