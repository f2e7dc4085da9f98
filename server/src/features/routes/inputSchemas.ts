import {z} from 'zod';
import {
  addressSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  timeSchema,
} from '../../http/schemas.ts';
import {MAX_BOOKING_COUNT, MAX_STOP_COUNT} from './routeRules.ts';
import {stopKindSchema} from './schemas.ts';

const bookingIdsSchema = z.array(idSchema).max(MAX_BOOKING_COUNT);
const overrideCapacity = z.boolean().nullish();
const updatedAt = instantInputSchema;

export const stopParamsSchema = z.object({id: idSchema, stopId: idSchema});

export const routeVersionSchema = z.object({updatedAt});

export const routeInputSchema = z
  .object({
    id: idSchema.nullish(),
    date: dateSchema,
    bookingIds: bookingIdsSchema,
    driverId: idSchema.nullish().meta({description: 'Defaults to the driver of all the bookings'}),
    jockeyId: idSchema.nullish(),
    startTime: timeSchema.nullish().meta({
      description: 'Defaults to leaving in time for the first window, but not in the past',
    }),
    overrideCapacity,
  })
  .meta({id: 'RouteInput'});

export const routeUpdateSchema = z
  .object({
    updatedAt,
    driverId: idSchema.nullish().meta({description: 'Null unassigns the route and its bookings'}),
    jockeyId: idSchema.nullish().meta({description: 'Null removes the jockey'}),
    startTime: timeSchema.nullish(),
    overrideCapacity,
  })
  .meta({id: 'RouteUpdate'});

export const routeBookingsInputSchema = z
  .object({updatedAt, bookingIds: bookingIdsSchema.min(1), overrideCapacity})
  .meta({id: 'RouteBookingsInput'});

export const routeInsertionSchema = z
  .object({
    updatedAt,
    bookingId: idSchema,
    stops: z
      .array(
        z.object({
          kind: stopKindSchema,
          index: z.int().min(0).meta({description: 'Index in the resulting route, from 0'}),
        }),
      )
      .min(1)
      .max(2),
    overrideCapacity,
  })
  .meta({id: 'RouteInsertion'});

export const stopOrderInputSchema = z
  .object({
    updatedAt,
    stopIds: z.array(idSchema).max(MAX_STOP_COUNT),
    avoidTolls: z.boolean().nullish().meta({description: 'Defaults to the route’s setting'}),
  })
  .meta({id: 'StopOrderInput'});

export const optimiseInputSchema = z
  .object({routeId: idSchema, avoidTolls: z.boolean(), updatedAt})
  .meta({id: 'OptimiseInput'});

export const stopInputSchema = z
  .discriminatedUnion('type', [
    z.object({type: z.literal('other_end'), bookingId: idSchema, updatedAt}),
    z.object({type: z.literal('warehouse'), updatedAt}),
    z.object({type: z.literal('address'), address: addressSchema, updatedAt}),
  ])
  .meta({id: 'StopInput'});

export const stopWindowInputSchema = z
  .object({updatedAt, windowStart: timeSchema, windowEnd: timeSchema})
  .meta({id: 'StopWindowInput'});

export type RouteInput = z.output<typeof routeInputSchema>;
export type RouteUpdate = z.output<typeof routeUpdateSchema>;
export type RouteBookingsInput = z.output<typeof routeBookingsInputSchema>;
export type RouteInsertion = z.output<typeof routeInsertionSchema>;
export type StopOrderInput = z.output<typeof stopOrderInputSchema>;
export type OptimiseInput = z.output<typeof optimiseInputSchema>;
export type StopInput = z.output<typeof stopInputSchema>;
export type StopParams = z.output<typeof stopParamsSchema>;
export type StopWindowInput = z.output<typeof stopWindowInputSchema>;
