import {eq} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {computePlan, insertCrewedVehicle, insertTomorrowBooking} from '../../../test/dayPlans.ts';
import {insertCompany} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {bookings} from '../bookings/tables.ts';
import {routes} from '../routes/tables.ts';
import {vehicles} from '../vehicles/tables.ts';

setUpTestServer();

async function previewOneBooking() {
  await insertCompany();
  const vehicle = await insertCrewedVehicle();
  const booking = await insertTomorrowBooking();
  const plan = await computePlan([vehicle]);
  return {
    vehicle,
    booking,
    applyPlan: () => server.dispatcherApi.post(`/day-plans/${plan.id}/routes`),
  };
}

it('saves no route for a preview', async () => {
  await previewOneBooking();

  expect(await server.database.$count(routes)).toBe(0);
});

it('puts the booking on a route and assigns it', async () => {
  const {vehicle, booking, applyPlan} = await previewOneBooking();

  await applyPlan().expect(200);

  const {body} = await server.dispatcherApi.get(`/bookings/${booking.id}`);
  expect(body).toMatchObject({
    status: 'assigned',
    driverId: vehicle.driverId,
    route: {stopCount: 1},
  });
});

it('creates nothing twice on a retry', async () => {
  const {applyPlan} = await previewOneBooking();

  await Promise.all([applyPlan().expect(200), applyPlan().expect(200)]);

  expect(await server.database.$count(routes)).toBe(1);
});

it('refuses the plan, naming a booking that changed', async () => {
  const {booking, applyPlan} = await previewOneBooking();
  await server.database
    .update(bookings)
    .set({windowEnd: '11:00'})
    .where(eq(bookings.id, booking.id));

  expect((await applyPlan()).body).toMatchObject({
    status: 409,
    code: 'plan_outdated',
    changedSubjects: [booking.ref],
  });
});

it('refuses the plan, naming a vehicle that changed', async () => {
  const {vehicle, applyPlan} = await previewOneBooking();
  await server.database.update(vehicles).set({driverId: null}).where(eq(vehicles.id, vehicle.id));

  expect((await applyPlan()).body.changedSubjects).toEqual([vehicle.rego]);
});
