import {vi} from 'vitest';
import type {DayPlan} from '../src/features/day-plans/schemas.ts';
import {insertBooking, insertDriver, insertVehicle} from './factories.ts';
import {server} from './testServer.ts';

export const TOMORROW = '2027-01-13';

export async function insertCrewedVehicle(overrides: Parameters<typeof insertVehicle>[0] = {}) {
  return insertVehicle({driverId: (await insertDriver()).id, ...overrides});
}

export function insertTomorrowBooking(overrides: Parameters<typeof insertBooking>[0] = {}) {
  return insertBooking({deliveryDate: TOMORROW, ...overrides});
}

export function startPlan(vehicles: {id: string}[], date = TOMORROW) {
  return server.dispatcherApi
    .post('/day-plans')
    .send({date, vehicleIds: vehicles.map(({id}) => id)});
}

/** Starts a plan and waits for its job to end. */
export async function computePlan(vehicles: {id: string}[], date = TOMORROW): Promise<DayPlan> {
  const {id} = (await startPlan(vehicles, date).expect(201)).body;
  return vi.waitUntil(
    async () => {
      const {body} = await server.dispatcherApi.get(`/day-plans/${id}`);
      return body.status !== 'running' && body;
    },
    {timeout: 50_000},
  );
}
