import {z} from 'zod';
import {coordinatesSchema, dateSchema, idSchema, timeSchema} from '../../http/schemas.ts';
import {driverLoadSchema} from '../bookings/capacitySchemas.ts';

export const DAY_PLAN_STATUSES = ['running', 'ready', 'failed', 'applied'] as const;

const stopKindSchema = z.enum(['pickup', 'dropoff']);

const freeVehicleSchema = z
  .object({
    id: idSchema,
    rego: z.string(),
    driverId: idSchema,
    driverName: z.string(),
    capacityM3: z.number(),
    maxWeightKg: z.number(),
    maxStops: z.int(),
    schedule: z.object({start: timeSchema, end: timeSchema}),
  })
  .meta({id: 'FreeVehicle'});

export const dayPlanOptionsSchema = z
  .object({bookingCount: z.int(), vehicles: z.array(freeVehicleSchema)})
  .meta({id: 'DayPlanOptions'});

export const newDayPlanSchema = z
  .object({
    id: idSchema.optional(),
    date: dateSchema,
    vehicleIds: z.array(idSchema).min(1).max(500),
  })
  .meta({id: 'NewDayPlan'});

const proposedStopSchema = z
  .object({
    bookingId: idSchema,
    bookingUpdatedAt: z.string(),
    ref: z.string(),
    customerName: z.string(),
    kind: stopKindSchema,
    address: coordinatesSchema.extend({text: z.string()}),
    windowStart: timeSchema.nullable(),
    windowEnd: timeSchema.nullable(),
    eta: timeSchema,
  })
  .meta({id: 'ProposedStop'});

const proposedRouteSchema = z
  .object({
    vehicle: freeVehicleSchema,
    startTime: timeSchema,
    stops: z.array(proposedStopSchema),
    distanceKm: z.number(),
    polyline: z.string(),
    peakVolumeM3: z.number(),
    peakWeightKg: z.number(),
  })
  .meta({id: 'ProposedRoute'});

const unplannedBookingSchema = z
  .object({
    id: idSchema,
    ref: z.string(),
    customerName: z.string(),
    reason: z.enum(['driver_not_chosen', 'unreachable', 'too_large', 'outside_hours', 'no_room']),
  })
  .meta({id: 'UnplannedBooking'});

const previewSchema = z
  .object({
    bookingCount: z.int(),
    depot: coordinatesSchema,
    routes: z.array(proposedRouteSchema),
    unplanned: z.array(unplannedBookingSchema),
  })
  .meta({id: 'DayPlanPreview'});

export const dayPlanSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    status: z.enum(DAY_PLAN_STATUSES),
    progress: z.number().meta({description: 'From 0 to 1'}),
    errorCode: z.string().nullable(),
    preview: previewSchema.nullable(),
  })
  .meta({id: 'DayPlan'});

export const planAcceptanceSchema = z
  .object({overrideCapacity: z.boolean().optional()})
  .default({})
  .meta({id: 'PlanAcceptance'});

export const outdatedPlanSchema = z
  .object({
    changedSubjects: z.array(z.string()).meta({description: 'Booking references and regos'}),
  })
  .meta({id: 'OutdatedPlanProblem'});

export const routeFitSchema = z
  .object({
    routeId: idSchema,
    routeUpdatedAt: z.date(),
    driverName: z.string().nullable(),
    stopCount: z.int().meta({description: 'With the booking'}),
    stops: z.array(z.object({kind: stopKindSchema, index: z.int()})),
    addedMinutes: z.int(),
    addedLateMinutes: z.int(),
    overload: driverLoadSchema.nullable(),
  })
  .meta({id: 'RouteFit'});

export type FreeVehicle = z.output<typeof freeVehicleSchema>;
export type NewDayPlan = z.output<typeof newDayPlanSchema>;
export type ProposedRoute = z.output<typeof proposedRouteSchema>;
export type UnplannedBooking = z.output<typeof unplannedBookingSchema>;
export type DayPlanPreview = z.output<typeof previewSchema>;
export type DayPlan = z.output<typeof dayPlanSchema>;
export type RouteFit = z.output<typeof routeFitSchema>;
