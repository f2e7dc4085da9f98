import {and, count, eq, gte, like, lte, sql, type SQL} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import {getFirstRow, type Queryable} from '../../db/database.ts';
import {buildFilterCondition, buildIfSet} from './filterCondition.ts';
import {buildCursorCondition, buildListOrder} from './listOrder.ts';
import {MAX_COUNTED_MATCHES, type BookingListQuery} from './listSchemas.ts';
import {buildSearchCondition} from './searchCondition.ts';
import {bookings, bookingSearch} from './tables.ts';

export type SearchQuery = BookingListQuery & {q: string};

/** Null means no limit. */
interface ScanLimits {
  rowLimit: number | null;
  matchLimit: number | null;
}

const SAMPLE_ROW_COUNT = 4000;
/** The length of `RB-` and one digit, as in `booking_search_ref_start_index`. */
const REF_START_LENGTH = 4;

function buildRangeCondition(query: SearchQuery): SQL | undefined {
  return and(
    buildIfSet(query.date ?? query.from, date => gte(bookingSearch.deliveryDate, date)),
    buildIfSet(query.date ?? query.to, date => lte(bookingSearch.deliveryDate, date)),
    buildCursorCondition(bookingSearch, query),
  );
}

/** Applies the filters that only `bookings` has. */
function buildBookingCondition(query: SearchQuery): SQL | undefined {
  const condition = buildFilterCondition(omit(query, ['date', 'from', 'to']));
  return (
    condition &&
    sql`exists (select from ${bookings} where ${bookings.id} = ${bookingSearch.bookingId} and ${condition})`
  );
}

function buildOrder(query: SearchQuery): SQL {
  return sql.join(buildListOrder(bookingSearch, query), sql`, `);
}

/** Returns a replacement for `booking_search` that holds only its next `rowLimit` rows in list order. */
function buildNextRows(query: SearchQuery, rowLimit: number | null): SQL {
  return sql`(
    select * from ${bookingSearch}
    where ${buildRangeCondition(query) ?? sql`true`}
    order by ${buildOrder(query)}
    limit ${rowLimit}
  ) as ${bookingSearch}`;
}

async function selectIds(database: Queryable, statement: SQL): Promise<string[]> {
  const {rows} = await database.execute<{booking_id: string}>(statement);
  return rows.map(row => row.booking_id);
}

/** Extrapolates the matches of `query.q`, without the filters, from the next rows to the whole table. */
export async function estimateMatchCount(database: Queryable, query: SearchQuery): Promise<number> {
  const rows = await database
    .select({
      sampleMatchCount: count(),
      // PostgreSQL's estimate, which is -1 until the table is first analysed.
      tableRowCount: sql<number>`(select reltuples from pg_class where oid = 'booking_search'::regclass)`,
    })
    .from(buildNextRows(query, SAMPLE_ROW_COUNT))
    .where(buildSearchCondition(query.q));
  const {sampleMatchCount, tableRowCount} = getFirstRow(rows);
  return Math.round(sampleMatchCount * Math.max(1, tableRowCount / SAMPLE_ROW_COUNT));
}

/** Tests rows in list order, until either limit is reached. */
export function scanMatchIds(
  database: Queryable,
  query: SearchQuery,
  {rowLimit, matchLimit}: ScanLimits,
): Promise<string[]> {
  return selectIds(
    database,
    sql`
      select booking_id from ${buildNextRows(query, rowLimit)}
      where ${and(buildSearchCondition(query.q), buildBookingCondition(query))}
      order by ${buildOrder(query)}
      limit ${matchLimit}`,
  );
}

/** Reads every match of `condition` from its index. OFFSET 0 keeps the planner from scanning in list order instead. */
export function lookUpMatchIds(
  database: Queryable,
  query: SearchQuery,
  condition: SQL,
): Promise<string[]> {
  return selectIds(
    database,
    sql`
      select booking_id
      from (
        select booking_id, delivery_date, window_start, ref
        from ${bookingSearch}
        where ${and(condition, buildRangeCondition(query), buildBookingCondition(query))}
        offset 0
      ) as ${bookingSearch}
      order by ${buildOrder(query)}
      limit ${query.date ? null : MAX_COUNTED_MATCHES + 1}`,
  );
}

/** A one-digit prefix matches a tenth of all bookings, so it has an index of its own, in list order. */
export function findReferenceIds(
  database: Queryable,
  query: SearchQuery,
  prefix: string,
): Promise<string[]> {
  if (prefix.length > REF_START_LENGTH) {
    return lookUpMatchIds(database, query, like(bookingSearch.ref, `${prefix}%`));
  }
  const hasPrefix = eq(sql`left(${bookingSearch.ref}, ${REF_START_LENGTH})`, prefix);
  return selectIds(
    database,
    sql`
      select booking_id from ${bookingSearch}
      where ${and(hasPrefix, buildRangeCondition(query), buildBookingCondition(query))}
      order by ${buildOrder(query)}
      limit ${query.date ? null : MAX_COUNTED_MATCHES + 1}`,
  );
}
