import type {CannedResponses} from '../createFakeApi';

export const dayPlanResponses: CannedResponses = {};
