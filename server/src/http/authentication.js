import { ForbiddenError, NotFoundError, UnauthorizedError } from '../errors.js';
import { authenticateApiKey } from '../modules/landlords/credentials.service.js';
import { authenticateSession } from '../modules/sessions/sessions.service.js';
import { leaseQuerySchema } from './fieldSchemas.js';
import { parseInput } from './validation.js';

function readBearerToken(request) {
  const match = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
  if (!match) throw new UnauthorizedError('Authorization header must be "Bearer <token>"');
  return match[1];
}

function authenticateUser(dependencies, request) {
  const token = readBearerToken(request);
  const { leaseId } = parseInput(leaseQuerySchema, request.query);
  return authenticateSession(dependencies, { token, leaseId });
}

async function authenticateTenant(dependencies, request) {
  const caller = await authenticateUser(dependencies, request);
  if (caller.role !== 'tenant') {
    throw new ForbiddenError('tenant_required', `role "${caller.role}" cannot use lease routes`);
  }
  if (!caller.leaseId) throw new NotFoundError('lease not found');
  return caller;
}

function authenticateAdmin(dependencies, request) {
  return authenticateApiKey(dependencies, { apiKey: readBearerToken(request) });
}

const AUTHENTICATORS = {
  public: () => null,
  user: authenticateUser,
  tenant: authenticateTenant,
  admin: authenticateAdmin,
};

/**
 * Returns the middleware that enforces a route's `access` and sets `response.locals.caller`:
 * `{ landlordId }` for an admin, `{ sessionId, email, userId, landlordId, role, leaseId,
 * leaseStatus }` for a user or a tenant.
 */
export function requireAccess(dependencies, access) {
  const authenticateCaller = AUTHENTICATORS[access];
  return async (request, response, next) => {
    response.locals.caller = await authenticateCaller(dependencies, request);
    next();
  };
}
