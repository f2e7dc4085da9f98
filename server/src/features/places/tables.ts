import {sql} from 'drizzle-orm';
import {customType, doublePrecision, index, integer, pgTable, text} from 'drizzle-orm/pg-core';

const tsvectorColumn = customType<{data: string}>({dataType: () => 'tsvector'});

/** One row per street and locality. An import replaces all three tables together. */
export const streets = pgTable(
  'streets',
  {
    id: integer().primaryKey(),
    /** Bourke Street, Surry Hills NSW 2010 */
    label: text().notNull(),
    locality: text().notNull(),
    /** The mean position of the street's addresses. */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** Selects candidates. It omits the common street types and the state, which match too many rows. */
    searchVector: tsvectorColumn().notNull(),
    /** Ranks candidates with LIKE: [bourke][street][st],[surry][hills][nsw][2010] */
    rankingText: text().notNull(),
  },
  table => [
    index('streets_search_index').using('gin', table.searchVector),
    index('streets_name_index').on(table.rankingText.op('text_pattern_ops')),
    index('streets_position_index').using('gist', sql`point(${table.lng}, ${table.lat})`),
  ],
);

/** One row per street number. Its units share the row. */
export const streetNumbers = pgTable(
  'street_numbers',
  {
    streetId: integer().notNull(),
    /** 45, 45A, 88-92, LOT 7, or empty. */
    label: text().notNull(),
    firstNumber: integer(),
    lastNumber: integer(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  table => [index('street_numbers_street_index').on(table.streetId)],
);

/** The vocabulary for spelling correction. */
export const streetWords = pgTable('street_words', {word: text().notNull()}, table => [
  index('street_words_initial_index').on(sql`left(${table.word}, 1)`, sql`length(${table.word})`),
]);
