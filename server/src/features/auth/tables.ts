import {bigint, index, integer, pgEnum, pgTable, text, uuid, varchar} from 'drizzle-orm/pg-core';
import {instantColumn} from '../../db/columns.ts';

export const tokenSubjectType = pgEnum('token_subject_type', [
  'staff',
  'driver',
  'customer',
  'website',
  'tracker',
]);

/** Every bearer token. Deleting a row revokes the token, and a trigger then closes its sockets. */
export const accessTokens = pgTable(
  'access_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('access_tokens_token_hash_unique'),
    subjectType: tokenSubjectType().notNull(),
    subjectId: uuid().notNull(),
    createdAt: instantColumn().notNull().defaultNow(),
    /** Null for a token that is valid until revoked. */
    expiresAt: instantColumn(),
  },
  table => [index('access_tokens_subject_index').on(table.subjectId)],
);

/** The layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
