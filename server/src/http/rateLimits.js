import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeHmac } from '../crypto.js';
import { executeStatement, sql } from '../db/queries.js';
import { RateLimitError } from '../errors.js';

const IPV6_CLIENT_PREFIX_BITS = 64;

/**
 * Adds `cost` to the usage of `subject`, and throws a 429 once it exceeds the quota of `limit`.
 * @param {object} parameters
 * @param {{ name: string, quota: number, windowSeconds: number }} parameters.limit
 * @param {string} parameters.subject
 * @param {number} [parameters.cost]
 */
export async function enforceRateLimit({ config, db }, { limit, subject, cost = 1 }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.quota,
    duration: limit.windowSeconds,
  });

  try {
    // The subject can be an e-mail or IP address, so only its keyed hash is stored.
    await limiter.consume(computeHmac(config.hmacSecretKey, 'rate-limit', [subject]), cost);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new RateLimitError(
      'rate_limited',
      `${limit.name} is limited to ${limit.quota} in ${limit.windowSeconds} seconds`,
      error.msBeforeNext,
    );
  }
}

/** Returns the subject of a limit per IP. An IPv6 client can use any address of its /64 network. */
export function getClientNetwork(clientIp) {
  // Express passes on whatever a trusted proxy wrote in X-Forwarded-For.
  if (!ipaddr.isValid(clientIp)) return clientIp;

  const address = ipaddr.process(clientIp);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_CLIENT_PREFIX_BITS}`).toString();
}

export function deleteExpiredRateLimits({ db }) {
  // rate-limiter-flexible writes `expire` from the system time, not from the injected clock.
  return executeStatement(db, sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);
}
