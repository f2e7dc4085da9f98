import {desc} from 'drizzle-orm';
import {countBy, range, uniq} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import type {Queryable} from '../../db/database.ts';
import {bookingSearch} from './tables.ts';

export const TRIGRAM_LENGTH = 3;
const SAMPLE_ROW_COUNT = 300;
/** A tenth of the sample. */
const MIN_COMMON_ROW_COUNT = 30;
const CACHE_TTL_MS = 60 * 60_000;

export function listTrigrams(text: string): string[] {
  const startIndexes = range(text.length - TRIGRAM_LENGTH + 1);
  return uniq(startIndexes.map(index => text.slice(index, index + TRIGRAM_LENGTH)));
}

async function loadCommonTrigrams(database: Queryable): Promise<Set<string>> {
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
  max: 1,
  ttl: CACHE_TTL_MS,
  fetchMethod: loadCommonTrigrams,
});

/** Returns the trigrams that many of the newest bookings have. They affect a search's speed, never its result. */
export function getCommonTrigrams(database: Queryable): Promise<Set<string>> {
  return trigramsByDatabase.forceFetch(database);
}
