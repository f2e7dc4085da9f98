import {eq, inArray} from 'drizzle-orm';
import type {Database, Queryable} from '../../db/database.ts';
import {issueToken} from '../auth/accessTokens.ts';
import {accessTokens} from '../auth/tables.ts';
import type {WebsiteKeyStatus} from './schemas.ts';

/** The company has one website, which has no record of its own. */
const WEBSITE_SUBJECT_ID = '00000000-0000-0000-0000-000000000000';

export async function getWebsiteKeyStatus(database: Queryable): Promise<WebsiteKeyStatus> {
  const [key] = await database
    .select({issuedAt: accessTokens.createdAt})
    .from(accessTokens)
    .where(eq(accessTokens.subjectType, 'website'));
  return key ?? {issuedAt: null};
}

/** Also revokes the customer tokens that were issued with the key. */
export async function revokeWebsiteKey(database: Queryable): Promise<void> {
  await database
    .delete(accessTokens)
    .where(inArray(accessTokens.subjectType, ['website', 'customer']));
}

export function replaceWebsiteKey(database: Database): Promise<string> {
  return database.transaction(async transaction => {
    await revokeWebsiteKey(transaction);
    return issueToken(transaction, {subjectType: 'website', subjectId: WEBSITE_SUBJECT_ID}, null);
  });
}
