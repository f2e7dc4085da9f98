import {lt} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {accessTokens, rateLimits} from './tables.ts';

export async function deleteExpiredRows({database, clock}: Dependencies): Promise<void> {
  await database.delete(accessTokens).where(lt(accessTokens.expiresAt, clock.now()));
  await database.delete(rateLimits).where(lt(rateLimits.expire, clock.now().getTime()));
}
