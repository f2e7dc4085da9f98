import type {CannedResponses} from '../createFakeApi';

export const chatResponses: CannedResponses = {};
