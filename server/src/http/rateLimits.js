import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeHmac } from '../crypto.js';
import { executeStatement, sql } from '../db/queries.js';
import { RateLimitError } from '../errors.js';

/**
 * Counts one request by `subject` and throws a 429 once `limit` is exceeded.
 * @param {{ limit: { name: string, requestCount: number, windowSeconds: number }, subject: string }} parameters
 */
export async function enforceRateLimit({ config, db }, { limit, subject }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.requestCount,
    duration: limit.windowSeconds,
  });

  try {
    // The subject is an e-mail or IP address, so only its keyed hash is stored.
    await limiter.consume(computeHmac(config.hmacSecretKey, 'rate-limit', [subject]));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new RateLimitError(
      'rate_limited',
      `${limit.name} allows ${limit.requestCount} requests in ${limit.windowSeconds} seconds`,
      error.msBeforeNext,
    );
  }
}

export function deleteExpiredRateLimits({ db }) {
  // rate-limiter-flexible writes `expire` from the system time, not from the injected clock.
  return executeStatement(db, sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);
}
