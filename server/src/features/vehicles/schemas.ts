import {z} from 'zod';
import {idSchema, instantInputSchema, timeSchema} from '../../http/schemas.ts';
import {vehicleStateSchema} from '../tracking/schemas.ts';

const regoSchema = z
  .string()
  .max(40)
  .overwrite(text => text.replaceAll(/[\s.·-]/g, '').toUpperCase())
  .refine(rego => /^[A-Z0-9]{1,10}$/.test(rego), {
    error: 'Expected 1 to 10 letters and digits',
    params: {code: 'invalid_rego'},
  })
  .meta({description: 'Stored in upper case, without spaces, dots or hyphens'});

const scheduleSchema = z
  .object({
    days: z
      .array(z.int().min(1).max(7))
      .min(1)
      .max(7)
      .overwrite(days => [...new Set(days)].sort())
      .meta({description: 'ISO weekdays: 1 is Monday'}),
    start: timeSchema,
    end: timeSchema,
  })
  .refine(({start, end}) => end > start, {
    path: ['end'],
    error: 'end must be after start',
    params: {code: 'invalid_schedule'},
  })
  .meta({id: 'VehicleSchedule'});

const vehicleFieldsSchema = z.object({
  rego: regoSchema,
  capacityM3: z.number().min(0.01).max(1000),
  maxWeightKg: z.number().min(1).max(100_000),
  maxStops: z.int().min(1).max(1000),
  schedule: scheduleSchema,
  driverId: idSchema.nullish(),
});

export const newVehicleSchema = vehicleFieldsSchema
  .extend({id: idSchema.nullish()})
  .meta({id: 'NewVehicle'});

export const vehicleUpdateSchema = vehicleFieldsSchema
  .partial()
  .extend({updatedAt: instantInputSchema})
  .meta({id: 'VehicleUpdate'});

export const vehicleSchema = z
  .object({
    id: z.string(),
    rego: z.string(),
    capacityM3: z.number(),
    maxWeightKg: z.number(),
    maxStops: z.int(),
    schedule: scheduleSchema,
    driverId: z.string().nullable(),
    driver: z
      .object({id: z.string(), name: z.string(), online: z.boolean()})
      .meta({id: 'VehicleDriver'})
      .nullable(),
    rating: z.number().nullable().meta({description: 'Mean feedback of its bookings'}),
    active: z.boolean().meta({description: 'False once retired'}),
    updatedAt: z.date(),
    ...vehicleStateSchema.shape,
  })
  .meta({id: 'Vehicle'});

export const vehicleLoadSchema = z
  .object({
    volumeM3: z.number().meta({description: 'Peak, over the unfinished bookings'}),
    weightKg: z.number().meta({description: 'Peak, over the unfinished bookings'}),
    stopCount: z.int(),
    bookingCount: z.int().meta({description: 'In any status'}),
  })
  .meta({id: 'VehicleLoad'});

export type VehicleLoad = z.output<typeof vehicleLoadSchema>;
export type NewVehicle = z.output<typeof newVehicleSchema>;
export type VehicleUpdate = z.output<typeof vehicleUpdateSchema>;
export type Vehicle = z.output<typeof vehicleSchema>;
