import {z} from 'zod';
import {normalizePhone} from '../lib/phone.ts';

const MAX_CENTS = 100_000_000;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});

/** Trimmed text that PostgreSQL can store: no NUL character and no unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength)
    .refine(
      text => !/[\0\p{Surrogate}]/u.test(text),
      'Text contains a NUL character or an unpaired surrogate',
    );
}

export const nameSchema = createTextSchema(120).min(1);
export const searchTextSchema = createTextSchema(200);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const phoneSchema = z
  .string()
  .max(40)
  .refine(text => normalizePhone(text) !== null, {
    error: 'Not a valid phone number',
    params: {code: 'invalid_phone'},
  })
  .overwrite(text => normalizePhone(text) ?? text)
  .meta({description: 'Accepted as people type it, stored in E.164'});

export const centsSchema = z.int().min(0).max(MAX_CENTS).meta({description: 'Australian cents'});

export const dateSchema = z.iso
  .date()
  .refine(date => date >= '2000' && date < '2100', 'The year must be from 2000 to 2099')
  .meta({description: 'YYYY-MM-DD in Sydney'});

export const timeSchema = z.iso.time({precision: -1}).meta({description: 'HH:mm in Sydney'});

/** An instant in a request. A response declares `z.date()`, which is sent as ISO 8601 in UTC. */
export const instantInputSchema = z.iso
  .datetime({offset: true})
  .refine(text => text >= '1970' && text < '2100', 'The year must be from 1970 to 2099')
  .transform(text => new Date(text));

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const addressSchema = z
  .object({
    text: createTextSchema(200).min(1).meta({example: '3/45 Bourke Street, Surry Hills NSW 2010'}),
    ...coordinatesSchema.shape,
    placeId: createTextSchema(200),
    isApproximate: z
      .boolean()
      .optional()
      .meta({description: 'Located at the nearest known street number'}),
  })
  .meta({id: 'Address'});

export type Address = z.output<typeof addressSchema>;

/** A query parameter that can be repeated, as in `status=pending&status=assigned`. */
export function createRepeatedSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodType<z.output<Item>[]> {
  return z.preprocess(
    value => (typeof value === 'string' ? value.split(',') : value),
    z.array(itemSchema).max(200),
  );
}
