import {z} from 'zod';
import {STAFF_ROLES} from '../../http/principal.ts';
import {emailSchema, idSchema, nameSchema} from '../../http/schemas.ts';

export const passwordSchema = z.string().min(10).max(128);

const staffRoleSchema = z.enum(STAFF_ROLES).meta({id: 'StaffRole'});

export const staffUserSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string(),
    role: staffRoleSchema,
    biometricEnabled: z.boolean(),
    active: z.boolean(),
    updatedAt: z.date(),
  })
  .meta({id: 'StaffUser'});

export const newStaffUserSchema = z
  .object({
    id: idSchema.optional(),
    email: emailSchema,
    name: nameSchema,
    role: staffRoleSchema,
    password: passwordSchema,
  })
  .meta({id: 'NewStaffUser'});

export type StaffUser = z.output<typeof staffUserSchema>;
export type NewStaffUser = z.output<typeof newStaffUserSchema>;
