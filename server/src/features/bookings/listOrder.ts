import {asc, desc, sql, type AnyColumn, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import {decodeCursor} from '../../http/pagination.ts';
import {createTextSchema, dateSchema, timeSchema} from '../../http/schemas.ts';
import type {BookingListQuery} from './listSchemas.ts';

type SortFields<Value> = Record<'deliveryDate' | 'windowStart' | 'ref', Value>;

/** A booking's id and position in a list. */
export interface ListEntry extends SortFields<string> {
  id: string;
}

const sortKeySchema = z.tuple([dateSchema, timeSchema, createTextSchema(100)]);

export function getSortKey<Value>(source: SortFields<Value>): Value[] {
  return [source.deliveryDate, source.windowStart, source.ref];
}

/** One day is listed in window order. A list of several days starts with the newest. */
function isAscending({date, from, to}: BookingListQuery): boolean {
  return date !== undefined || (from !== undefined && from === to);
}

export function buildListOrder(columns: SortFields<AnyColumn>, query: BookingListQuery): SQL[] {
  return getSortKey(columns).map(isAscending(query) ? asc : desc);
}

/** Matches the rows that follow `query.cursor` in list order. */
export function buildCursorCondition(
  columns: SortFields<AnyColumn>,
  query: BookingListQuery,
): SQL | undefined {
  if (query.cursor === undefined) {
    return undefined;
  }
  const operator = isAscending(query) ? sql`>` : sql`<`;
  return sql`${getSortKey(columns)} ${operator} ${decodeCursor(query.cursor, sortKeySchema)}`;
}
