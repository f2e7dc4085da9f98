import {z} from 'zod';
import {centsSchema, idSchema, instantInputSchema, nameSchema} from '../../http/schemas.ts';

const rateCardFieldsSchema = z.object({
  name: nameSchema,
  baseFee: centsSchema,
  perKm: centsSchema,
  perItem: centsSchema,
  minCharge: centsSchema,
});

export const rateCardSchema = rateCardFieldsSchema
  .extend({id: z.string(), name: z.string(), customerCount: z.int(), updatedAt: z.date()})
  .meta({id: 'RateCard'});

export const newRateCardSchema = rateCardFieldsSchema
  .extend({id: idSchema.optional()})
  .meta({id: 'NewRateCard'});

export const rateCardChangesSchema = rateCardFieldsSchema
  .partial()
  .extend({updatedAt: instantInputSchema})
  .meta({id: 'RateCardChanges'});

const queryCentsSchema = z.coerce.number().pipe(centsSchema);

export const rateExampleQuerySchema = z.object({
  baseFee: queryCentsSchema,
  perKm: queryCentsSchema,
  perItem: queryCentsSchema,
  minCharge: queryCentsSchema,
});

export const rateExampleSchema = z
  .object({
    distanceKm: z.number(),
    itemCount: z.int(),
    amount: z.int(),
    isMinimumApplied: z.boolean(),
  })
  .meta({id: 'RateExample'});

export type RateCard = z.output<typeof rateCardSchema>;
export type NewRateCard = z.output<typeof newRateCardSchema>;
export type RateCardChanges = z.output<typeof rateCardChangesSchema>;
export type RateExampleQuery = z.output<typeof rateExampleQuerySchema>;
export type RateExample = z.output<typeof rateExampleSchema>;
