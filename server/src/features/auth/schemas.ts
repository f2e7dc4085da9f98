import {z} from 'zod';
import {createTextSchema} from '../../http/schemas.ts';
import {passwordSchema, staffUserSchema} from '../staff/schemas.ts';

export const credentialsSchema = z
  .object({email: createTextSchema(254).toLowerCase().min(1), password: z.string().min(1).max(128)})
  .meta({id: 'Credentials'});

export const sessionSchema = z
  .object({token: z.string(), user: staffUserSchema})
  .meta({id: 'Session'});

export const passwordChangeSchema = z
  .object({currentPassword: credentialsSchema.shape.password, newPassword: passwordSchema})
  .meta({id: 'PasswordChange'});

export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type Credentials = z.output<typeof credentialsSchema>;
export type Session = z.output<typeof sessionSchema>;
