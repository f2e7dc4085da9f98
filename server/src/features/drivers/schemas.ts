import {z} from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  phoneSchema,
} from '../../http/schemas.ts';
import {abnSchema, bankAccountSchema, bsbSchema, tfnSchema} from './accountNumbers.ts';
import {employmentType} from './tables.ts';

const employmentTypeSchema = z.enum(employmentType.enumValues).meta({id: 'EmploymentType'});
const maskedNumberSchema = z.string().meta({description: 'Masked', example: '••••••782'});

export const driverSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    phone: z.string(),
    licenceNo: z.string(),
    employmentType: employmentTypeSchema,
    online: z.boolean(),
    lastSeen: z.date().nullable(),
    vehicle: z.object({id: idSchema, rego: z.string()}).nullable(),
    active: z.boolean(),
    updatedAt: z.date(),
  })
  .meta({id: 'DriverSummary'});

export const driverSchema = driverSummarySchema
  .extend({
    tfn: maskedNumberSchema.nullish(),
    abn: z.string().nullish(),
    bankBsb: z.string().optional(),
    bankAccount: maskedNumberSchema.optional(),
  })
  .meta({
    id: 'Driver',
    description: 'tfn, abn, bankBsb and bankAccount are omitted for a dispatcher',
  });

const driverFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  licenceNo: createTextSchema(20).min(1).toUpperCase(),
  employmentType: employmentTypeSchema,
  tfn: tfnSchema.nullish(),
  abn: abnSchema.nullish(),
  bankBsb: bsbSchema,
  bankAccount: bankAccountSchema,
});

export const newDriverSchema = driverFieldsSchema
  .extend({id: idSchema.optional()})
  .meta({id: 'NewDriver'});

export const driverChangesSchema = driverFieldsSchema
  .partial()
  .extend({updatedAt: instantInputSchema})
  .meta({id: 'DriverChanges', description: 'An omitted field is kept. Null clears tfn or abn'});

export const driverWorkSchema = z
  .object({
    unfinishedBookingCount: z.int(),
    routes: z.array(z.object({id: idSchema, date: dateSchema, isJockey: z.boolean()})),
  })
  .meta({id: 'DriverWork', description: 'Sent with driver_has_work: what blocks the removal'});

export type DriverSummary = z.output<typeof driverSummarySchema>;
export type Driver = z.output<typeof driverSchema>;
export type NewDriver = z.output<typeof newDriverSchema>;
export type DriverChanges = z.output<typeof driverChangesSchema>;
export type DriverWork = z.output<typeof driverWorkSchema>;
