import {and, or, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {normalizePhone} from '../../lib/phone.ts';
import {listFullWords} from '../places/addressWords.ts';

const TRIGRAM_LENGTH = 3;
/** With fewer digits, text such as `88-92` is a street number. */
const MIN_PHONE_DIGIT_COUNT = 5;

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

/**
 * A word matches anywhere. A number, or a word too short to have a trigram of its own, matches only
 * the start of a word, and a number that other words follow matches only the whole number.
 */
function buildWordCondition(column: SQLWrapper, word: string, isLastWord: boolean): SQL {
  const prefix = /^\d/.test(word) || word.length < TRIGRAM_LENGTH ? '% ' : '%';
  const suffix = /\d$/.test(word) && !isLastWord ? ' %' : '%';
  return sql`${column} like (${prefix} || to_search_words(${word}) || ${suffix})`;
}

/** Matches rows whose `column`, the text of `booking_search`, contains every word of `searchText`. */
export function buildSearchCondition(column: SQLWrapper, searchText: string): SQL {
  const digits = getSearchDigits(searchText);
  if (digits !== null) {
    return sql`${column} like ${`%${digits}%`}`;
  }
  const words = searchText
    .replace(/\brb\W*(?=\d)/i, 'rb-')
    .split(/[\s,]+/)
    .filter(word => /[\p{Letter}\p{Number}]/u.test(word));
  const conditions = words.map((word, index) =>
    or(
      ...[word, ...listFullWords(word)].map(spelling =>
        buildWordCondition(column, spelling, index === words.length - 1),
      ),
    ),
  );
  return and(...conditions) ?? sql`false`;
}

/** Returns the start of a reference in its stored form, if `searchText` is nothing else. */
export function parseReferencePrefix(searchText: string): string | null {
  const digits = /^rb\W*(\d+)$/i.exec(searchText)?.[1];
  return digits === undefined ? null : `RB-${digits}`;
}
