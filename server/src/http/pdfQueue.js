import pLimit from 'p-limit';
import { RateLimitError } from '../errors.js';

// A quarter of the connection pool.
const MAX_ACTIVE_REQUEST_COUNT = 4;
const MAX_WAITING_REQUEST_COUNT = 100;
const RETRY_DELAY_MS = 10_000;

const limitConcurrency = pLimit(MAX_ACTIVE_REQUEST_COUNT);

/**
 * A request that writes a PDF waits for the file worker inside its transaction. Queueing it before
 * the transaction starts keeps a burst of them from holding every database connection.
 */
export function queuePdfRequest(handleRequest) {
  if (limitConcurrency.pendingCount >= MAX_WAITING_REQUEST_COUNT) {
    const detail = `${MAX_WAITING_REQUEST_COUNT} requests are already waiting to write a PDF`;
    throw new RateLimitError('rate_limited', detail, RETRY_DELAY_MS);
  }
  return limitConcurrency(handleRequest);
}
