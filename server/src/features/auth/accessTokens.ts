import {createHash, randomBytes} from 'node:crypto';
import {and, eq, inArray, ne, sql, type Placeholder, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {accessTokens} from './tables.ts';

const SESSION_IDLE_TIMEOUT_MS = 12 * 60 * 60_000;

type TokenSubject = Pick<typeof accessTokens.$inferSelect, 'subjectType' | 'subjectId'>;

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function getSessionExpiry(lastActivityAt: Date): Date {
  return new Date(lastActivityAt.getTime() + SESSION_IDLE_TIMEOUT_MS);
}

export function isUnexpired(now: Date | Placeholder): SQL {
  return sql`(${accessTokens.expiresAt} is null or ${accessTokens.expiresAt} > ${now})`;
}

/** Returns a new token. Only its hash is stored. */
export async function issueToken(
  database: Queryable,
  subject: TokenSubject,
  expiresAt: Date | null,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(accessTokens).values({...subject, tokenHash: hashToken(token), expiresAt});
  return token;
}

export function issueSessionToken(
  database: Queryable,
  staffId: string,
  now: Date,
): Promise<string> {
  return issueToken(database, {subjectType: 'staff', subjectId: staffId}, getSessionExpiry(now));
}

/** Revokes every token of `subject`, apart from `keptTokenId`. */
export async function revokeTokens(
  database: Queryable,
  subject: TokenSubject,
  keptTokenId?: string,
): Promise<void> {
  await database
    .delete(accessTokens)
    .where(
      and(
        eq(accessTokens.subjectType, subject.subjectType),
        eq(accessTokens.subjectId, subject.subjectId),
        keptTokenId === undefined ? undefined : ne(accessTokens.id, keptTokenId),
      ),
    );
}

export async function listValidTokenIds(
  database: Queryable,
  tokenIds: string[],
  now: Date,
): Promise<string[]> {
  const rows = await database
    .select({id: accessTokens.id})
    .from(accessTokens)
    .where(and(inArray(accessTokens.id, tokenIds), isUnexpired(now)));
  return rows.map(row => row.id);
}
