import {desc} from 'drizzle-orm';
import {countBy} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import type {Database} from '../../db/database.ts';
import {listTrigrams} from '../../lib/trigrams.ts';
import {bookingSearch} from './tables.ts';

const SAMPLE_ROW_COUNT = 300;
const MIN_COMMON_ROW_COUNT = SAMPLE_ROW_COUNT / 10;

async function loadCommonTrigrams(database: Database): Promise<Set<string>> {
  const rows = await database
    .select({searchText: bookingSearch.searchText})
    .from(bookingSearch)
    .orderBy(desc(bookingSearch.deliveryDate))
    .limit(SAMPLE_ROW_COUNT);
  const trigrams = rows.flatMap(row => listTrigrams(row.searchText));
  const rowCounts = Object.entries(countBy(trigrams, trigram => trigram));
  return new Set(
    rowCounts
      .filter(([, rowCount]) => rowCount >= MIN_COMMON_ROW_COUNT)
      .map(([trigram]) => trigram),
  );
}

const trigramsByDatabase = new LRUCache({
  ttl: 60 * 60_000,
  ttlAutopurge: true,
  fetchMethod: loadCommonTrigrams,
});

/** Returns the trigrams that many of the newest bookings have. They affect a search's speed, never its result. */
export function getCommonTrigrams(database: Database): Promise<Set<string>> {
  return trigramsByDatabase.forceFetch(database);
}
