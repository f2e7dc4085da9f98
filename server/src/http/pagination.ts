import {z} from 'zod';
import {commonErrors} from './commonErrors.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

/** Builds a page from `rows`, which were queried with `limit + 1` to reveal whether more follow. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return {items, nextCursor: null};
  }
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}

/** Returns the sort key that `toPage` stored in `cursor`. */
export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw commonErrors.create('invalid_value', 'cursor was not issued by this list', {
      field: 'cursor',
    });
  }
}
