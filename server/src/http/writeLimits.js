import { enforceRateLimit } from './rateLimits.js';

const WRITES_PER_USER = { name: 'writes_per_user', quota: 600, windowSeconds: 60 };
// Leaves room to post a month's rent for 100,000 leases at any speed.
const WRITES_PER_API_KEY = { name: 'writes_per_api_key', quota: 120_000, windowSeconds: 60 };

export function hasWriteLimit({ method, access }) {
  return method !== 'get' && access !== 'public';
}

/** Returns the middleware that counts a write of the authenticated caller. */
export function createWriteLimiter(dependencies) {
  return async (_request, response, next) => {
    const { userId, landlordId } = response.locals.caller;
    await enforceRateLimit(dependencies, {
      limit: userId ? WRITES_PER_USER : WRITES_PER_API_KEY,
      subject: userId ?? landlordId,
    });
    next();
  };
}
