import type {CannedResponses} from '../createFakeApi';

export const routeResponses: CannedResponses = {};
