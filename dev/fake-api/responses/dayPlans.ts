import type {DayPlan, DayPlanOptions, FreeVehicle} from '@/shared/api/generated/api.schemas';
import type {CannedResponses} from '../createFakeApi';

function buildFreeVehicle(index: number, driverName: string): FreeVehicle {
  return {
    id: `vehicle-${index}`,
    rego: `CX8${index}LM`,
    driverId: `driver-${index}`,
    driverName,
    capacityM3: 18,
    maxWeightKg: 1500,
    maxStops: 20,
    schedule: {start: '07:00', end: '17:00'},
  };
}

export function buildDayPlan(overrides: Partial<DayPlan> = {}): DayPlan {
  return {
    id: 'plan-1',
    date: '2027-01-12',
    status: 'running',
    progress: 0.6,
    errorCode: null,
    preview: null,
    ...overrides,
  };
}

export const dayPlanResponses: CannedResponses = {
  'GET /day-plans/options': {
    bookingCount: 5,
    vehicles: [buildFreeVehicle(1, "Jack O'Brien"), buildFreeVehicle(2, 'Mia Thompson')],
  } satisfies DayPlanOptions,
  'POST /day-plans': buildDayPlan(),
  'GET /day-plans/plan-1': buildDayPlan(),
  'DELETE /day-plans/plan-1': null,
};
