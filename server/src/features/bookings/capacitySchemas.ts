import {z} from 'zod';

const vehicleLimitsSchema = z
  .object({
    id: z.string(),
    rego: z.string(),
    capacityM3: z.number(),
    maxWeightKg: z.number(),
    maxStops: z.int(),
  })
  .meta({id: 'VehicleLimits'});

const capacityLimitSchema = z.enum(['volume', 'weight', 'stops']).meta({id: 'CapacityLimit'});

export const driverLoadSchema = z
  .object({
    driverId: z.string(),
    date: z.string(),
    vehicle: vehicleLimitsSchema.nullable(),
    peakVolumeM3: z.number(),
    peakWeightKg: z.number(),
    stopCount: z.int(),
    exceededLimits: z.array(capacityLimitSchema),
  })
  .meta({id: 'DriverLoad'});

/** The `problemExtensions` of an operation that can answer `capacity_exceeded`. */
export const capacityProblemSchema = z
  .object({overloads: z.array(driverLoadSchema)})
  .meta({id: 'CapacityProblem'});

export const assignmentOptionSchema = driverLoadSchema
  .extend({driverName: z.string(), online: z.boolean()})
  .meta({id: 'AssignmentOption'});

export type VehicleLimits = z.output<typeof vehicleLimitsSchema>;
export type CapacityLimit = z.output<typeof capacityLimitSchema>;
export type DriverLoad = z.output<typeof driverLoadSchema>;
export type AssignmentOption = z.output<typeof assignmentOptionSchema>;
