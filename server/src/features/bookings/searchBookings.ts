import {and, type SQL} from 'drizzle-orm';
import {range, unionBy} from 'es-toolkit';
import type {Database, Transaction} from '../../db/database.ts';
import {getCommonTrigrams} from './commonTrigrams.ts';
import type {ListEntry} from './listOrder.ts';
import {buildSearchCondition, parseReferencePrefix} from './searchCondition.ts';
import {
  buildBookingCondition,
  buildMonthCondition,
  findReferenceMatches,
  getLastScannedDate,
  lookUpMatches,
  scanMatches,
  type SearchQuery,
} from './searchQueries.ts';

/** A text with fewer matches in the scanned rows is unlikely to fill a page from a few months. */
const MIN_SCANNED_MATCH_COUNT = 2;
const MAX_MONTH_COUNT = 4;

/** Returns a prefix of the full result in list order: the matches of the newest rows, then of the newest months. */
async function findRecentMatches(
  transaction: Transaction,
  query: SearchQuery,
  condition: SQL | undefined,
): Promise<ListEntry[]> {
  let matches = await scanMatches(transaction, query, condition);
  // With a filter, a low match count does not show that the text is rare.
  const isRareText = matches.length < MIN_SCANNED_MATCH_COUNT && !buildBookingCondition(query);
  if (matches.length > query.limit || isRareText) {
    return matches;
  }
  const date = await getLastScannedDate(transaction, query);
  for (const monthOffset of range(MAX_MONTH_COUNT)) {
    if (date === null || matches.length > query.limit) {
      break;
    }
    const monthCondition = and(condition, buildMonthCondition(date, monthOffset));
    const monthMatches = await lookUpMatches(transaction, query, monthCondition);
    matches = unionBy(matches, monthMatches, match => match.id);
  }
  return matches;
}

/**
 * Returns the next matches: more than `query.limit`, unless they are the last. The trigram index is
 * unordered, so a lookup reads every match. All dates are therefore read only if the newest bookings
 * do not fill the page.
 */
export async function searchBookings(database: Database, query: SearchQuery): Promise<ListEntry[]> {
  const referencePrefix = parseReferencePrefix(query.q);
  if (referencePrefix !== null) {
    return findReferenceMatches(database, query, referencePrefix);
  }
  const condition = buildSearchCondition(query.q, await getCommonTrigrams(database));
  // These filters have indexes, from which the lookup can start.
  if (query.driverId || query.vehicleId || query.customerId) {
    return lookUpMatches(database, query, condition);
  }
  // One snapshot, so that a concurrent write leaves no gap between the results of two statements.
  const recentMatches = await database.transaction(
    transaction => findRecentMatches(transaction, query, condition),
    {isolationLevel: 'repeatable read', accessMode: 'read only'},
  );
  return recentMatches.length > query.limit
    ? recentMatches
    : lookUpMatches(database, query, condition);
}
