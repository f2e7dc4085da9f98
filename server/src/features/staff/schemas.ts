import {z} from 'zod';
import {STAFF_ROLES} from '../../http/principal.ts';
import {emailSchema, idSchema, instantInputSchema, nameSchema} from '../../http/schemas.ts';

export const passwordSchema = z.string().min(10).max(128);

const staffRoleSchema = z.enum(STAFF_ROLES).meta({id: 'StaffRole'});

export const staffUserSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string(),
    role: staffRoleSchema,
    biometricEnabled: z.boolean().meta({description: 'True if any device has a biometric key'}),
    active: z.boolean(),
    updatedAt: z.date(),
  })
  .meta({id: 'StaffUser'});

const staffFieldsSchema = z.object({email: emailSchema, name: nameSchema, role: staffRoleSchema});

export const newStaffUserSchema = staffFieldsSchema
  .extend({id: idSchema.optional(), password: passwordSchema})
  .meta({id: 'NewStaffUser'});

export const staffUserChangesSchema = staffFieldsSchema
  .partial()
  .extend({active: z.boolean().optional(), updatedAt: instantInputSchema})
  .meta({id: 'StaffUserChanges'});

export const passwordResetSchema = z.object({password: passwordSchema}).meta({id: 'PasswordReset'});

export type StaffUser = z.output<typeof staffUserSchema>;
export type NewStaffUser = z.output<typeof newStaffUserSchema>;
export type StaffUserChanges = z.output<typeof staffUserChangesSchema>;
