import {range, unionBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import {getCommonTrigrams} from './commonTrigrams.ts';
import type {ListEntry} from './listOrder.ts';
import {buildSearchCondition, parseReferencePrefix} from './searchCondition.ts';
import {
  buildBookingCondition,
  findReferenceMatches,
  getLastScannedDate,
  lookUpMatches,
  lookUpMonthMatches,
  scanMatches,
  type SearchQuery,
} from './searchQueries.ts';

/** A text with fewer matches in the scanned rows is unlikely to fill a page from a few months. */
const MIN_SCANNED_MATCH_COUNT = 2;
const MAX_MONTH_COUNT = 4;

/** Appends the matches that follow `scannedMatches`, a month at a time, until they fill a page. */
async function appendMonthMatches(
  database: Queryable,
  query: SearchQuery,
  scannedMatches: ListEntry[],
): Promise<ListEntry[]> {
  const date = await getLastScannedDate(database, query);
  let matches = scannedMatches;
  for (const monthOffset of range(MAX_MONTH_COUNT)) {
    if (date === null || matches.length > query.limit) {
      break;
    }
    const monthMatches = await lookUpMonthMatches(database, query, {date, monthOffset});
    matches = unionBy(matches, monthMatches, match => match.id);
  }
  return matches;
}

/** Returns the matches among the newest bookings, without a gap. */
async function findRecentMatches(database: Queryable, query: SearchQuery): Promise<ListEntry[]> {
  const matches = await scanMatches(database, query);
  // With a filter, a low match count does not show that the text is rare.
  const isRareText = matches.length < MIN_SCANNED_MATCH_COUNT && !buildBookingCondition(query);
  return matches.length > query.limit || isRareText
    ? matches
    : appendMonthMatches(database, query, matches);
}

/**
 * Returns the next matches of a query without `date`: more than `query.limit`, unless they are the last.
 * The trigram index is unordered, so a lookup reads every match. The search therefore widens only
 * until its page is full: from the newest rows, to the newest months, to all dates.
 */
export async function searchBookings(
  database: Queryable,
  query: SearchQuery,
): Promise<ListEntry[]> {
  const referencePrefix = parseReferencePrefix(query.q);
  if (referencePrefix !== null) {
    return findReferenceMatches(database, query, referencePrefix);
  }
  // These filters have indexes, from which the lookup can start.
  const hasIndexedFilter = Boolean(query.driverId ?? query.vehicleId ?? query.customerId);
  const recentMatches = hasIndexedFilter ? [] : await findRecentMatches(database, query);
  return recentMatches.length > query.limit
    ? recentMatches
    : lookUpMatches(
        database,
        query,
        buildSearchCondition(query.q, await getCommonTrigrams(database)),
      );
}
