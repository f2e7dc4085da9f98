import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';

/** Matches rows where `column` contains `text`, ignoring case, accents and apostrophes. */
export function containsText(column: SQLWrapper, text: string): SQL {
  return sql`normalize_search_text(${column}) like to_search_pattern(${text})`;
}
