import {and, eq, like, or, sql, type SQL} from 'drizzle-orm';
import {normalizePhone} from '../../lib/phone.ts';
import {listTrigrams, TRIGRAM_LENGTH} from '../../lib/trigrams.ts';
import {isUnindexedPrefix, listFullWords} from '../places/addressWords.ts';
import {bookings, bookingSearch} from './tables.ts';

/** With fewer digits, text such as `88-92` is a street number. */
const MIN_PHONE_DIGIT_COUNT = 5;
/** A street number and name, or a first name and surname. */
const MIN_INDEXED_WORD_COUNT = 2;
/** This many characters narrow a million rows to a few. */
const SELECTIVE_LENGTH = 10;
/** This many rare trigrams find a word without its common ones. */
const MIN_RARE_TRIGRAM_COUNT = 4;

/** Returns the digits of `text` if it is part or all of a phone number or of a reference's number. */
function getSearchDigits(text: string): string | null {
  if (!/^[\d\s()+-]+$/.test(text)) {
    return null;
  }
  const digits = (normalizePhone(text) ?? text.replace('(0)', '')).replaceAll(/\D/g, '');
  return digits.length >= (digits === text ? TRIGRAM_LENGTH : MIN_PHONE_DIGIT_COUNT)
    ? digits
    : null;
}

/** The planner uses no index for an IS TRUE test. */
function hideFromIndex(condition: SQL | undefined): SQL {
  return sql`(${condition}) is true`;
}

/** Gives the index only the rare trigrams of `word`, if they suffice, because it reads every row of each. */
function skipCommonTrigrams(
  condition: SQL,
  word: string,
  commonTrigrams: Set<string>,
): SQL | undefined {
  // Only PostgreSQL normalises other characters.
  const trigrams = /^[a-z\d]+$/i.test(word) ? listTrigrams(word.toLowerCase()) : [];
  const rareTrigrams = trigrams.filter(trigram => !commonTrigrams.has(trigram));
  if (rareTrigrams.length < MIN_RARE_TRIGRAM_COUNT || rareTrigrams.length === trigrams.length) {
    return condition;
  }
  return and(
    hideFromIndex(condition),
    ...rareTrigrams.map(trigram => like(bookingSearch.searchText, `%${trigram}%`)),
  );
}

/**
 * A word matches anywhere. A number, or a word too short to have a trigram of its own, matches only
 * the start of a word, and a number that other words follow matches only the whole number.
 */
function buildWordCondition(word: string, isLastWord: boolean): SQL {
  const prefix = /^\d/.test(word) || word.length < TRIGRAM_LENGTH ? '% ' : '%';
  const suffix = /\d$/.test(word) && !isLastWord ? ' %' : '%';
  const buildLike = (start: string): SQL =>
    sql`${bookingSearch.searchText} like (${start} || to_search_words(${word}) || ${suffix})`;
  // Most rows have a word that starts with 0, 2 or 6, so the index skips the start of a longer number.
  const isLongerNumber = /^\d{3}/.test(word) || (/^\d{2}$/.test(word) && !isLastWord);
  return isLongerNumber
    ? sql`(${buildLike('%')} and ${hideFromIndex(buildLike(prefix))})`
    : buildLike(prefix);
}

/**
 * Returns the words for the trigram index, which reads every row of each trigram: the first two, then
 * more until they are selective. A later street type or state is skipped, because most rows have it.
 */
function pickIndexedWords(words: string[]): string[] {
  const indexedWords = words.slice(0, MIN_INDEXED_WORD_COUNT);
  for (const word of words.slice(MIN_INDEXED_WORD_COUNT)) {
    if (indexedWords.join('').length < SELECTIVE_LENGTH && !isUnindexedPrefix(word.toLowerCase())) {
      indexedWords.push(word);
    }
  }
  return indexedWords;
}

/** Matches the rows of `booking_search` that contain every word of `searchText`. */
export function buildSearchCondition(
  searchText: string,
  commonTrigrams = new Set<string>(),
): SQL | undefined {
  const digits = getSearchDigits(searchText);
  if (digits !== null) {
    return skipCommonTrigrams(
      like(bookingSearch.searchText, `%${digits}%`),
      digits,
      commonTrigrams,
    );
  }
  const words = searchText
    .replace(/\brb\W*(?=\d)/i, 'rb-')
    .split(/[\s,]+/)
    .filter(word => /[\p{Letter}\p{Number}]/u.test(word));
  const indexedWords = pickIndexedWords(words);
  const conditions = words.map((word, index) => {
    const condition = or(
      ...[word, ...listFullWords(word)].map(spelling =>
        skipCommonTrigrams(
          buildWordCondition(spelling, index === words.length - 1),
          spelling,
          commonTrigrams,
        ),
      ),
    );
    return indexedWords.includes(word) ? condition : hideFromIndex(condition);
  });
  return and(...conditions) ?? sql`false`;
}

/** Returns the start of a reference in its stored form, if `searchText` is nothing else. */
export function parseReferencePrefix(searchText: string): string | null {
  const digits = /^rb\W*(\d+)$/i.exec(searchText)?.[1];
  return digits === undefined ? null : `RB-${digits}`;
}

export function buildReferenceCondition(prefix: string): SQL {
  return like(bookingSearch.ref, `${prefix}%`);
}

/** Matches the `bookings` of `date` that a search for `searchText` finds. */
export function buildDaySearchCondition(searchText: string, date: string): SQL {
  const prefix = parseReferencePrefix(searchText);
  const textCondition =
    prefix === null ? buildSearchCondition(searchText) : buildReferenceCondition(prefix);
  const condition = and(eq(bookingSearch.deliveryDate, date), hideFromIndex(textCondition));
  return sql`${bookings.id} in (select booking_id from ${bookingSearch} where ${condition})`;
}
