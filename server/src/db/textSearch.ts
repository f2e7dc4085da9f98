import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';

/** Matches rows where `column` contains `text`, ignoring case, accents and apostrophes. */
export function containsText(column: SQLWrapper, text: string): SQL {
  return sql`normalize_search_text(${column}) like to_search_pattern(${text})`;
}

/** A search sorts by an expression without an index. The planner would otherwise scan that index for matches. */
export function toSortName(name: SQLWrapper | string, isSearch: boolean): SQL {
  return isSearch ? sql`lower(${name})` : sql`normalize_search_text(${name})`;
}
