import {z} from 'zod';
import {createListSchema} from '../../http/pagination.ts';
import {addressSchema} from '../../http/schemas.ts';
import {bookingStatusSchema} from '../bookings/fieldSchemas.ts';

export const stopKindSchema = z.enum(['pickup', 'dropoff']).meta({id: 'StopKind'});

const crewMemberSchema = z.object({id: z.string(), name: z.string()}).meta({id: 'RouteCrewMember'});

const stopBookingSchema = z
  .object({
    id: z.string(),
    ref: z.string(),
    status: bookingStatusSchema,
    customerName: z.string(),
    customerPhone: z.string(),
    contactName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    deliveredAt: z.date().nullable(),
  })
  .meta({id: 'RouteStopBooking'});

const routeStopSchema = z
  .object({
    id: z.string(),
    seq: z.int().meta({description: 'Position on the route, from 1'}),
    bookingId: z.string().nullable(),
    booking: stopBookingSchema.nullable(),
    kind: stopKindSchema,
    address: addressSchema,
    windowStart: z.string().nullable(),
    windowEnd: z.string().nullable(),
    travelSeconds: z.int().meta({description: 'Road time from the previous stop or the depot'}),
    serviceMinutes: z.int(),
    eta: z.date().nullable().meta({description: 'Planned from the start time'}),
    liveEta: z.date().nullable().meta({description: 'Predicted from the vehicle position'}),
    lateMinutes: z.int().meta({
      description: 'After windowEnd: by deliveredAt if finished, otherwise by liveEta or eta',
    }),
    isFinished: z.boolean(),
    isPrimary: z.boolean().meta({description: 'A delivery’s drop-off or a collection’s pickup'}),
    isWarehouse: z.boolean(),
    missingOtherEnd: addressSchema.nullable().meta({
      description: 'The other end of the booking, if it is neither the warehouse nor on the route',
    }),
  })
  .meta({id: 'RouteStop'});

const routeSummarySchema = z
  .object({
    id: z.string(),
    date: z.string(),
    startTime: z.string(),
    driverId: z.string().nullable(),
    driver: crewMemberSchema.nullable(),
    jockeyId: z.string().nullable(),
    jockey: crewMemberSchema.nullable(),
    vehicleId: z.string().nullable(),
    vehicle: z.object({id: z.string(), rego: z.string()}).meta({id: 'RouteVehicle'}).nullable(),
    stopCount: z.int(),
    finishedStopCount: z.int(),
    lateStopCount: z.int().meta({description: 'Unfinished stops that are expected to be late'}),
    distanceKm: z.number(),
    drivingMinutes: z.int(),
    totalAmount: z.int(),
    avoidTolls: z.boolean(),
    updatedAt: z.date(),
  })
  .meta({id: 'RouteSummary'});

export const routeSchema = z
  .object({
    ...routeSummarySchema.shape,
    depotAddress: addressSchema.nullable(),
    polyline: z.string(),
    isPathEstimated: z.boolean().meta({
      description: 'True while a leg is a straight line because it could not be routed',
    }),
    stops: z.array(routeStopSchema),
  })
  .meta({id: 'Route'});

export const routeListSchema = createListSchema(routeSummarySchema)
  .extend({
    unroutedCount: z.int().meta({description: 'Unfinished bookings of the date on no route'}),
    freeVehicleCount: z.int().meta({description: 'Scheduled, with a driver and without a route'}),
  })
  .meta({id: 'RouteList'});

export const optimisationSchema = z
  .object({
    route: routeSchema,
    windowViolations: z.array(
      z
        .object({stopId: z.string(), bookingId: z.string().nullable(), lateMinutes: z.int()})
        .meta({id: 'WindowViolation'}),
    ),
    savedKm: z.number().meta({description: 'Negative if the route became longer'}),
    savedMinutes: z.int().meta({description: 'Driving time. Negative if it became longer'}),
  })
  .meta({id: 'RouteOptimisation'});

export type Route = z.output<typeof routeSchema>;
export type RouteStop = z.output<typeof routeStopSchema>;
export type RouteList = z.output<typeof routeListSchema>;
export type Optimisation = z.output<typeof optimisationSchema>;
