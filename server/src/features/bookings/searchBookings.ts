import type {Queryable} from '../../db/database.ts';
import {MAX_COUNTED_MATCHES} from './listSchemas.ts';
import {buildSearchCondition, parseReferencePrefix} from './searchCondition.ts';
import {
  estimateMatchCount,
  findReferenceIds,
  lookUpMatchIds,
  scanMatchIds,
  type SearchQuery,
} from './searchQueries.ts';

/** Reading more matches than this takes longer than a scan for one page of them. */
const MAX_LOOKUP_MATCH_COUNT = 2000;
/** A scan that has found no page after this many rows per estimated match gives way to the lookup. */
const SCANNED_ROWS_PER_MATCH = 16;

interface SearchMatches {
  /** The bookings of the requested page, and the one after it. */
  pageIds: string[];
  countedIds: string[];
}

/**
 * The trigram index is unordered, so a lookup reads every match. A common term fills its page
 * sooner from a scan in list order.
 */
async function findTextMatchIds(database: Queryable, query: SearchQuery): Promise<string[]> {
  const matchCount = await estimateMatchCount(database, query);
  if (matchCount > MAX_LOOKUP_MATCH_COUNT) {
    const ids = await scanMatchIds(database, query, {
      rowLimit: matchCount * SCANNED_ROWS_PER_MATCH,
      matchLimit: query.limit + 1,
    });
    if (ids.length > query.limit) {
      return ids;
    }
  }
  return lookUpMatchIds(database, query, buildSearchCondition(query.q));
}

function findMatchIds(database: Queryable, query: SearchQuery): Promise<string[]> {
  const referencePrefix = parseReferencePrefix(query.q);
  if (referencePrefix !== null) {
    return findReferenceIds(database, query, referencePrefix);
  }
  if (query.date) {
    return scanMatchIds(database, query, {rowLimit: null, matchLimit: null});
  }
  // These filters have indexes, from which the lookup can start.
  if (query.driverId || query.vehicleId || query.customerId) {
    return lookUpMatchIds(database, query, buildSearchCondition(query.q));
  }
  return findTextMatchIds(database, query);
}

/** Beyond MAX_COUNTED_MATCHES the counts are incomplete anyway, so only one page is read for them. */
function limitCountedIds(ids: string[], {date, limit}: SearchQuery): string[] {
  return date || ids.length <= MAX_COUNTED_MATCHES ? ids : ids.slice(0, limit + 1);
}

export async function searchBookings(
  database: Queryable,
  query: SearchQuery,
): Promise<SearchMatches> {
  const [matchIds, unfilteredIds] = await Promise.all([
    findMatchIds(database, query),
    query.status || query.cursor
      ? findMatchIds(database, {...query, status: undefined, cursor: undefined})
      : [],
  ]);
  return {
    pageIds: matchIds.slice(0, query.limit + 1),
    countedIds: [matchIds, unfilteredIds].flatMap(ids => limitCountedIds(ids, query)),
  };
}
