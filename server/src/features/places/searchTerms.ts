import {sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {isStreetType, isUnindexedPrefix} from './addressWords.ts';

const MIN_CORRECTED_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

export interface SearchTerm {
  word: string;
  /** Known words that `word` may be a misspelling of. */
  corrections: string[];
  /** A required term selects streets. Any other only ranks them. */
  isRequired: boolean;
}

export function toSearchTerms(words: string[]): SearchTerm[] {
  return words.map((word, index) => ({
    word,
    corrections: [],
    isRequired: word.length > 1 && (index === 0 || !isUnindexedPrefix(word)),
  }));
}

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}

/** Two edits change a short word beyond recognition, unless they only transpose letters. */
function isLikelyTypo(word: string, correction: string, editCount: number): boolean {
  return (
    editCount === 1 ||
    word.length >= MIN_LENGTH_FOR_TWO_EDITS ||
    sortLetters(word) === sortLetters(correction)
  );
}

/** Adds the known words that have the same initial and are at most two edits away. */
export async function addCorrections(
  database: Queryable,
  terms: SearchTerm[],
): Promise<SearchTerm[]> {
  const words = terms.map(term => term.word).filter(word => word.length >= MIN_CORRECTED_LENGTH);
  const {rows} = await database.execute<{typed: string; word: string; editCount: number}>(sql`
    select typed, known.*
    from unnest(${sql.param(words)}::text[]) as typed,
      lateral (
        select word, levenshtein(word, typed) as "editCount"
        from street_words
        where left(word, 1) = left(typed, 1)
          and length(word) between length(typed) - 2 and length(typed) + 2
          and word <> typed
          and levenshtein_less_equal(word, typed, 2) <= 2
        order by 2, 1
      ) as known`);

  return terms.map(({word, isRequired}, index) => {
    const corrections = rows
      .filter(row => row.typed === word && isLikelyTypo(word, row.word, row.editCount))
      .map(row => row.word);
    const isMisspeltType = index > 0 && corrections.some(isStreetType);
    return {word, corrections, isRequired: isRequired && !isMisspeltType};
  });
}

/** Requires only the words before the street type or postcode, for a wrong suburb or postcode. */
export function requireStreetNameOnly(terms: SearchTerm[]): SearchTerm[] {
  const endIndex = terms.findIndex(term => !term.isRequired || /^\d+$/.test(term.word));
  return terms.map((term, index) => ({...term, isRequired: index < endIndex}));
}
