import {z} from 'zod';
import {dateSchema} from '../../http/schemas.ts';
import {addDays} from '../../lib/businessTime.ts';

const MAX_DAY_COUNT = 366;

export const dateRangeSchema = z
  .object({from: dateSchema, to: dateSchema})
  .refine(({from, to}) => from <= to, {
    path: ['to'],
    error: 'to is before from',
    params: {code: 'range_reversed'},
  })
  .refine(({from, to}) => to < addDays(from, MAX_DAY_COUNT), {
    path: ['to'],
    error: `The range exceeds ${MAX_DAY_COUNT} days`,
    params: {code: 'range_too_long'},
  });

export const rowIdentitySchema = z.object({
  key: z
    .string()
    .meta({description: 'A date, id or enum value. Empty for bookings without a driver'}),
  label: z.string().meta({description: 'The name or rego behind an id, otherwise the key'}),
});

export type DateRange = z.output<typeof dateRangeSchema>;
export type RowIdentity = z.output<typeof rowIdentitySchema>;

export function createRowsSchema<Shape extends z.ZodRawShape>(
  measuresSchema: z.ZodObject<Shape>,
): z.ZodType<(RowIdentity & z.output<z.ZodObject<Shape>>)[]> {
  const rowSchema: z.ZodType = rowIdentitySchema.extend(measuresSchema.shape);
  return z.array(rowSchema as z.ZodType<RowIdentity & z.output<z.ZodObject<Shape>>>);
}
