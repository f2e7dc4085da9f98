import {clamp} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import {MAX_COUNTED_MATCHES} from './listSchemas.ts';
import {buildSearchCondition, parseReferencePrefix} from './searchCondition.ts';
import {
  countTextMatches,
  findReferenceIds,
  lookUpMatchIds,
  scanMatchIds,
  type SearchQuery,
} from './searchQueries.ts';

const SAMPLE_ROW_COUNT = 4000;
/** Scanning this many rows takes about as long as the trigram lookup of a rare term. */
const MAX_EXPECTED_ROW_COUNT = 25_000;
/** The lookup of a more common term takes longer, so its scan may go further. */
const ROW_LIMIT_PER_SAMPLE_MATCH = 4000;

interface SearchMatches {
  /** The bookings of the requested page, and the one after it. */
  pageIds: string[];
  countedIds: string[];
}

/**
 * The trigram index is unordered, so a lookup reads every match. A term that is common in a sample
 * of the next rows fills its page sooner from a scan in list order.
 */
async function findTextMatchIds(database: Queryable, query: SearchQuery): Promise<string[]> {
  const sampleMatchCount = await countTextMatches(database, query, SAMPLE_ROW_COUNT);
  const expectedRowCount = (SAMPLE_ROW_COUNT * query.limit) / sampleMatchCount;
  if (expectedRowCount <= MAX_EXPECTED_ROW_COUNT) {
    const ids = await scanMatchIds(database, query, {
      rowLimit: sampleMatchCount * ROW_LIMIT_PER_SAMPLE_MATCH,
      matchLimit: clamp(sampleMatchCount, query.limit + 1, MAX_COUNTED_MATCHES),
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

export async function searchBookings(
  database: Queryable,
  query: SearchQuery,
): Promise<SearchMatches> {
  const [matchIds, unfilteredIds] = await Promise.all([
    findMatchIds(database, query),
    query.status || query.cursor
      ? findMatchIds(database, {...query, status: undefined, cursor: undefined})
      : undefined,
  ]);
  return {pageIds: matchIds.slice(0, query.limit + 1), countedIds: unfilteredIds ?? matchIds};
}
