import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {defineOperation} from '../../http/operation.ts';
import {createListSchema} from '../../http/pagination.ts';
import {STAFF_ROLES} from '../../http/principal.ts';
import {dateSchema, idParamsSchema} from '../../http/schemas.ts';
import {startPeriodicTask} from '../../jobs/startPeriodicTask.ts';
import type {Feature} from '../Feature.ts';
import {applyDayPlan} from './applyDayPlan.ts';
import {startDayPlanWorker} from './dayPlanJob.ts';
import {dayPlanErrors} from './errors.ts';
import {getDayPlan} from './getDayPlan.ts';
import {listRouteFits} from './listRouteFits.ts';
import {listFreeVehicles, listUnroutedBookings} from './planInputs.ts';
import {createPrecomputeTask} from './precomputeTravelTimes.ts';
import {
  dayPlanOptionsSchema,
  dayPlanSchema,
  newDayPlanSchema,
  outdatedPlanSchema,
  planAcceptanceSchema,
  routeFitSchema,
} from './schemas.ts';
import {startDayPlan} from './startDayPlan.ts';
import {dayPlans} from './tables.ts';

const PRECOMPUTE_INTERVAL_MS = 30_000;

export const dayPlansFeature: Feature = {
  name: 'day-plans',
  errorCodes: dayPlanErrors.codes,
  start: async dependencies => [
    await startDayPlanWorker(dependencies),
    startPeriodicTask(
      {
        name: 'precomputeTravelTimes',
        intervalMs: PRECOMPUTE_INTERVAL_MS,
        run: createPrecomputeTask(dependencies),
      },
      dependencies.logger,
    ),
  ],
  operations: [
    defineOperation({
      operationId: 'getDayPlanOptions',
      method: 'get',
      path: '/day-plans/options',
      summary: 'Count a day’s unrouted bookings and list its free vehicles',
      access: STAFF_ROLES,
      query: z.object({date: dateSchema}),
      response: dayPlanOptionsSchema,
      handle: async ({query}, {database}) => ({
        bookingCount: (await listUnroutedBookings(database, query.date)).length,
        vehicles: await listFreeVehicles(database, query.date),
      }),
    }),
    defineOperation({
      operationId: 'startDayPlan',
      method: 'post',
      path: '/day-plans',
      summary: 'Start dividing a day’s unrouted bookings among vehicles',
      access: STAFF_ROLES,
      body: newDayPlanSchema,
      response: dayPlanSchema,
      status: 201,
      handle: ({body}, dependencies) => startDayPlan(dependencies, body),
    }),
    defineOperation({
      operationId: 'getDayPlan',
      method: 'get',
      path: '/day-plans/{id}',
      summary: 'Get a plan’s progress, and its preview once ready',
      access: STAFF_ROLES,
      params: idParamsSchema,
      response: dayPlanSchema,
      handle: ({params}, {database}) => getDayPlan(database, params.id),
    }),
    defineOperation({
      operationId: 'cancelDayPlan',
      method: 'delete',
      path: '/day-plans/{id}',
      summary: 'Cancel or discard a plan',
      access: STAFF_ROLES,
      params: idParamsSchema,
      async handle({params}, {database}) {
        await database.delete(dayPlans).where(eq(dayPlans.id, params.id));
      },
    }),
    defineOperation({
      operationId: 'applyDayPlan',
      method: 'post',
      path: '/day-plans/{id}/routes',
      summary: 'Create a plan’s routes, unless any of its bookings or vehicles has changed',
      access: STAFF_ROLES,
      params: idParamsSchema,
      body: planAcceptanceSchema,
      response: dayPlanSchema,
      problemExtensions: outdatedPlanSchema,
      handle: ({params, body, principal}, dependencies) =>
        applyDayPlan(dependencies, principal.id, params.id, body.overrideCapacity),
    }),
    defineOperation({
      operationId: 'listRouteFits',
      method: 'get',
      path: '/bookings/{id}/route-fits',
      summary: 'Rank the day’s routes for an unrouted booking',
      access: STAFF_ROLES,
      params: idParamsSchema,
      response: createListSchema(routeFitSchema).meta({id: 'RouteFitList'}),
      handle: async ({params}, dependencies) => ({
        items: await listRouteFits(dependencies, params.id),
        nextCursor: null,
      }),
    }),
  ],
};
