import {z} from 'zod';
import {addressSchema, nameSchema, phoneSchema} from '../../http/schemas.ts';

export const companySchema = z
  .object({
    name: z.string().nullable(),
    phone: z.string().nullable(),
    depotAddress: addressSchema.nullable(),
  })
  .meta({
    id: 'Company',
    description: 'Every field is null until an administrator saves the details',
  });

export const companyInputSchema = z
  .object({name: nameSchema, phone: phoneSchema, depotAddress: addressSchema})
  .meta({id: 'CompanyInput'});

export type Company = z.output<typeof companySchema>;
export type CompanyInput = z.output<typeof companyInputSchema>;
