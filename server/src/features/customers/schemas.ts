import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.ts';
import {
  emailSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  phoneSchema,
  searchTextSchema,
} from '../../http/schemas.ts';

export const customerSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    phone: z.string(),
    email: z.string().nullable(),
    isBusiness: z.boolean(),
    rateCardId: z.string().nullable(),
    rateCardName: z.string().nullable(),
    updatedAt: z.date(),
  })
  .meta({id: 'Customer'});

const customerFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  email: emailSchema.nullish(),
  isBusiness: z.boolean().optional(),
  rateCardId: idSchema
    .nullish()
    .meta({description: 'Required for a business, and cleared for any other customer'}),
});

export const newCustomerSchema = customerFieldsSchema
  .extend({id: idSchema.optional()})
  .meta({id: 'NewCustomer'});

export const customerChangesSchema = customerFieldsSchema
  .partial()
  .extend({updatedAt: instantInputSchema})
  .meta({id: 'CustomerChanges'});

export const customerQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional().meta({description: 'Part of a name, phone number or email'}),
  isBusiness: z.stringbool().optional().meta({type: 'boolean'}),
  rateCardId: idSchema.optional(),
});

export type Customer = z.output<typeof customerSchema>;
export type NewCustomer = z.output<typeof newCustomerSchema>;
export type CustomerChanges = z.output<typeof customerChangesSchema>;
export type CustomerQuery = z.output<typeof customerQuerySchema>;
