import type {CannedResponses} from '../createFakeApi';

export const fleetResponses: CannedResponses = {};
