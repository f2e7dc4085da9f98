import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Database} from '../../db/database.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import {hashToken} from './accessTokens.ts';

/** Counted in PostgreSQL, so it holds across server processes. */
export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowSeconds: number;
}

function createLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttemptCount,
    duration: limit.windowSeconds,
  });
}

/** Counts one attempt for `key`, and throws 429 past the limit. */
export async function consumeAttempt(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(database, limit).consume(hashToken(key));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw commonErrors.create(
        'rate_limited',
        `Too many attempts; retry in ${Math.ceil(error.msBeforeNext / 1000)} s`,
      );
    }
    throw error;
  }
}

/** Takes back the attempt that `consumeAttempt` counted, after it succeeded. */
export async function refundAttempt(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(database, limit).reward(hashToken(key));
}
