import type {CannedResponses} from '../createFakeApi';

export const dispatchResponses: CannedResponses = {};
