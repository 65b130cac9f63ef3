import { STATUS_CODES } from 'node:http';
import { OpenAPIRegistry, OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { mapValues, mergeWith, union } from 'es-toolkit';
import { z } from 'zod';
import { leaseQuerySchema } from './fieldSchemas.js';
import { idempotencyHeadersSchema } from './idempotency.js';
import { hasWriteLimit } from './writeLimits.js';

const SECURITY_BY_ACCESS = {
  public: [],
  user: [{ sessionToken: [] }],
  tenant: [{ sessionToken: [] }],
  admin: [{ apiKey: [] }],
};

// The realtime server answers this upgrade request, so it has no Express route.
const SOCKET_ROUTE = {
  method: 'get',
  path: '/ws',
  operationId: 'openSocket',
  summary: 'Open the WebSocket, whose frames are `{ type, data }`',
  access: 'public',
  query: z.object({ token: z.string().meta({ description: 'From `POST /auth/realtime-token`.' }) }),
  response: { status: 101 },
  errors: { 401: ['unauthorized'], 429: ['rate_limited'], 503: ['realtime_unavailable'] },
};

const binarySchema = z.string().meta({ format: 'binary' });

const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Problem' });

/** Merges the route's own problem codes with those that its declaration implies. */
function collectProblemCodes(route) {
  const codeMaps = [{ 400: ['invalid_request'] }, route.errors ?? {}];
  if (route.access !== 'public') codeMaps.push({ 401: ['unauthorized'], 404: ['not_found'] });
  if (route.access === 'tenant') codeMaps.push({ 403: ['tenant_required'] });
  if (route.body || route.bodyFormat === 'raw') codeMaps.push({ 413: ['body_too_large'] });
  if (route.acceptsIdempotencyKey) codeMaps.push({ 409: ['idempotency_key_reused'] });
  if (hasWriteLimit(route)) codeMaps.push({ 429: ['rate_limited'] });

  const codesByStatus = {};
  for (const codeMap of codeMaps) {
    mergeWith(codesByStatus, codeMap, (codes = [], addedCodes) => union(codes, addedCodes));
  }
  return codesByStatus;
}

function describeProblemResponse(codes) {
  return {
    description: codes.map((code) => `\`${code}\``).join(', '),
    'x-problem-codes': codes,
    content: { 'application/problem+json': { schema: problemSchema } },
  };
}

function describeSuccessResponse({ status, schema, contentTypes }) {
  const description = STATUS_CODES[status];
  if (schema) return { description, content: { 'application/json': { schema } } };
  if (!contentTypes) return { description };

  const contentEntries = contentTypes.map((contentType) => [contentType, { schema: binarySchema }]);
  return { description, content: Object.fromEntries(contentEntries) };
}

function describeRequestBody({ body, bodyFormat }) {
  if (bodyFormat === 'multipart') {
    const schema = body.extend({ file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  if (bodyFormat === 'raw') {
    return { required: true, content: { 'application/json': { schema: z.looseObject({}) } } };
  }
  if (!body) return undefined;

  // A request without a body is validated as an empty object.
  const required = !body.safeParse({}).success;
  return { required, content: { 'application/json': { schema: body } } };
}

function describeOperation(route, tag) {
  const isLeaseRoute = route.access === 'tenant';
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    tags: [tag],
    security: SECURITY_BY_ACCESS[route.access],
    request: {
      params: route.params,
      query: isLeaseRoute ? leaseQuerySchema.extend(route.query?.shape ?? {}) : route.query,
      headers: route.acceptsIdempotencyKey ? idempotencyHeadersSchema : route.headers,
      body: describeRequestBody(route),
    },
    responses: {
      [route.response.status]: describeSuccessResponse(route.response),
      ...mapValues(collectProblemCodes(route), describeProblemResponse),
    },
  };
}

export function buildOpenApiDocument({ routesByTag, version }) {
  const registry = new OpenAPIRegistry();
  for (const schemeName of ['sessionToken', 'apiKey']) {
    registry.registerComponent('securitySchemes', schemeName, { type: 'http', scheme: 'bearer' });
  }
  for (const [tag, routes] of Object.entries(routesByTag)) {
    routes.forEach((route) => registry.registerPath(describeOperation(route, tag)));
  }
  registry.registerPath(describeOperation(SOCKET_ROUTE, 'Realtime'));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Palier API',
      version,
      description: 'The app calls it with a session token, and a back office with an API key.',
    },
  });
}
