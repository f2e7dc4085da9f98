import {eq} from 'drizzle-orm';
import {isEqual, uniq} from 'es-toolkit';
import type {Transaction} from '../../db/database.ts';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {assignBookings} from '../bookings/assignBookings.ts';
import {insertRoute} from '../routes/insertRoute.ts';
import {dayPlanErrors} from './errors.ts';
import {getDayPlan} from './getDayPlan.ts';
import {listFreeVehicles, listUnroutedBookings} from './planInputs.ts';
import type {DayPlan, ProposedRoute} from './schemas.ts';
import {dayPlans} from './tables.ts';

/** Throws 409, naming each booking and vehicle that is no longer as it was planned. */
async function assertPlanIsCurrent(
  transaction: Transaction,
  date: string,
  routes: ProposedRoute[],
): Promise<void> {
  const bookings = await listUnroutedBookings(transaction, date);
  const freeVehicles = await listFreeVehicles(transaction, date);
  const versionsById = new Map(bookings.map(({id, updatedAt}) => [id, updatedAt.toISOString()]));

  const changedStops = routes
    .flatMap(route => route.stops)
    .filter(stop => versionsById.get(stop.bookingId) !== stop.bookingUpdatedAt);
  const changedRoutes = routes.filter(
    route => !freeVehicles.some(vehicle => isEqual(vehicle, route.vehicle)),
  );
  const changedSubjects = uniq([
    ...changedStops.map(stop => stop.ref),
    ...changedRoutes.map(route => route.vehicle.rego),
  ]);
  if (changedSubjects.length > 0) {
    throw dayPlanErrors.create(
      'plan_outdated',
      `Changed since the plan was made: ${changedSubjects.join(', ')}`,
      {extensions: {changedSubjects}},
    );
  }
}

/** Creates and assigns every route of the plan in one transaction. A retry creates nothing twice. */
export function applyDayPlan(
  dependencies: Dependencies,
  actorId: string,
  id: string,
  overrideCapacity: boolean | undefined,
): Promise<DayPlan> {
  const context = {actorId, at: dependencies.clock.now()};
  return dependencies.database.transaction(async transaction => {
    await lockAssignments(transaction);
    const plan = await getDayPlan(transaction, id);
    if (plan.status === 'applied') {
      return plan;
    }
    if (!plan.preview) {
      throw dayPlanErrors.create('plan_not_ready', `Day plan ${id} has status ${plan.status}`);
    }
    await assertPlanIsCurrent(transaction, plan.date, plan.preview.routes);

    for (const {
      vehicle: {driverId},
      startTime,
      stops,
    } of plan.preview.routes) {
      await insertRoute(transaction, dependencies, {date: plan.date, startTime, driverId, stops});
      const bookingIds = uniq(stops.map(stop => stop.bookingId));
      await assignBookings(transaction, context, {bookingIds, driverId, overrideCapacity});
    }
    await transaction.update(dayPlans).set({status: 'applied'}).where(eq(dayPlans.id, id));
    return {...plan, status: 'applied'};
  });
}
