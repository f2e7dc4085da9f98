import type {CannedResponses} from '../createFakeApi';

export const smsResponses: CannedResponses = {};
