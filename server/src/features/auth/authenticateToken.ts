import type {IncomingHttpHeaders} from 'node:http';
import {and, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {memoizeByDatabase} from '../../db/memoizeByDatabase.ts';
import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import type {Principal} from '../../http/principal.ts';
import {staffUsers} from '../staff/tables.ts';
import {getSessionExpiry, hashToken, isUnexpired} from './accessTokens.ts';
import {accessTokens} from './tables.ts';

/** A session's expiry is written at most this often, so that most requests only read. */
const MIN_EXTENSION_MS = 60_000;

/** Prepared, because every request runs it. */
const getTokenStatement = memoizeByDatabase((database: Database) =>
  database
    .select({
      tokenId: accessTokens.id,
      subjectType: accessTokens.subjectType,
      subjectId: accessTokens.subjectId,
      expiresAt: accessTokens.expiresAt,
      staffRole: staffUsers.role,
    })
    .from(accessTokens)
    .leftJoin(staffUsers, and(eq(staffUsers.id, accessTokens.subjectId), staffUsers.active))
    .where(
      and(
        eq(accessTokens.tokenHash, sql.placeholder('tokenHash')),
        isUnexpired(sql.placeholder('now')),
      ),
    )
    .prepare('get_access_token'),
);

/** Returns the token in the Authorization header, or an empty string. */
export function getBearerToken(headers: IncomingHttpHeaders): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Returns the owner of `token`, or throws 401. */
export async function authenticateToken(
  {database, clock}: Dependencies,
  token: string,
  {extendsSession}: {extendsSession: boolean},
): Promise<Principal> {
  const now = clock.now();
  const [row] = await getTokenStatement(database).execute({tokenHash: hashToken(token), now});

  const role = row?.subjectType === 'staff' ? row.staffRole : row?.subjectType;
  if (!row || !role) {
    throw commonErrors.create('unauthenticated', 'The bearer token is missing, expired or revoked');
  }

  const expiresAt = getSessionExpiry(now);
  const extensionMs = expiresAt.getTime() - (row.expiresAt?.getTime() ?? 0);
  if (extendsSession && row.subjectType === 'staff' && extensionMs >= MIN_EXTENSION_MS) {
    await database.update(accessTokens).set({expiresAt}).where(eq(accessTokens.id, row.tokenId));
  }
  return {role, id: row.subjectId, tokenId: row.tokenId};
}
