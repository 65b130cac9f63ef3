import express from 'express';
import { requireAccess } from './authentication.js';
import { sendDownload } from './download.js';
import { idempotencyHeadersSchema, runIdempotently } from './idempotency.js';
import { queuePdfRequest } from './pdfQueue.js';
import { createUploadParser } from './upload.js';
import { parseInput } from './validation.js';
import { createWriteLimiter, hasWriteLimit } from './writeLimits.js';

const MAX_BODY_BYTES = 256 * 1024;

/**
 * One operation of the API. The same declaration validates requests and generates openapi.json.
 *
 * @typedef {object} Route
 * @property {'get' | 'post' | 'patch' | 'delete'} method
 * @property {string} path
 * @property {string} operationId
 * @property {string} summary
 * @property {'public' | 'user' | 'tenant' | 'admin'} access
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodObject} [headers]
 * @property {import('zod').ZodType} [body]
 * @property {'multipart' | 'raw'} [bodyFormat] Passes `file` or `rawBody` to `handle`. Default: JSON.
 * @property {boolean} [acceptsIdempotencyKey] With a key, all of `handle` runs in one transaction.
 * @property {boolean} [writesPdf] Set it when `handle` can use the file worker in a transaction.
 * @property {{ status: number, schema?: import('zod').ZodType, contentTypes?: string[] }} response
 *   With `contentTypes`, `handle` returns the argument of `sendDownload`.
 * @property {Record<number, string[]>} [errors] The operation's own problem codes, by status.
 * @property {(dependencies: object, input: object) => unknown} handle
 */

function listBodyParsers(dependencies, route) {
  if (route.bodyFormat === 'multipart') return [createUploadParser(dependencies)];
  if (route.bodyFormat === 'raw') return [express.raw({ type: () => true, limit: MAX_BODY_BYTES })];
  // Bodies are read as JSON whatever their Content-Type, which `curl --data` sets to form data.
  if (route.body) return [express.json({ type: () => true, limit: MAX_BODY_BYTES })];
  return [];
}

function readInput(route, request, response) {
  return {
    caller: response.locals.caller,
    clientIp: request.ip,
    params: route.params && parseInput(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    headers: route.headers && parseInput(route.headers, request.headers),
    body: route.body && parseInput(route.body, request.body ?? {}),
    rawBody: route.bodyFormat === 'raw' ? (request.body ?? Buffer.alloc(0)) : undefined,
    file: request.file,
  };
}

function runHandler(dependencies, { route, request, input }) {
  const key =
    route.acceptsIdempotencyKey &&
    parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key'];
  if (!key) return route.handle(dependencies, input);

  const callerId = input.caller.userId ?? input.caller.landlordId;
  return runIdempotently(
    dependencies,
    { callerId, url: request.originalUrl, key, body: input.body },
    (transactionDependencies) => route.handle(transactionDependencies, input),
  );
}

/** @param {Route} route */
export function mountRoute(app, dependencies, route) {
  app[route.method](
    route.path,
    requireAccess(dependencies, route.access),
    ...(hasWriteLimit(route) ? [createWriteLimiter(dependencies)] : []),
    ...listBodyParsers(dependencies, route),
    async (request, response) => {
      const input = readInput(route, request, response);
      const handleRequest = () => runHandler(dependencies, { route, request, input });
      const result = route.writesPdf
        ? await queuePdfRequest(input.caller, handleRequest)
        : await handleRequest();

      response.status(route.response.status).set('Cache-Control', 'no-store');
      if (route.response.contentTypes) await sendDownload(response, result);
      else if (route.response.schema) response.json(result);
      else response.end();
    },
  );
}
