import pLimit from 'p-limit';
import { RateLimitError } from '../errors.js';

// A quarter of the connection pool.
const MAX_ACTIVE_REQUEST_COUNT = 4;
const MAX_OPEN_REQUEST_COUNT = 100;
const MAX_OPEN_REQUEST_COUNT_PER_USER = 4;
const RETRY_DELAY_MS = 10_000;

const limitConcurrency = pLimit(MAX_ACTIVE_REQUEST_COUNT);
// The requests that are active or waiting.
const openRequests = new Set();

function assertHasCapacity(requestCount, maxRequestCount) {
  if (requestCount >= maxRequestCount) {
    const detail = `${maxRequestCount} requests that write a PDF are already in progress`;
    throw new RateLimitError('rate_limited', detail, RETRY_DELAY_MS);
  }
}

function countUserRequests(userId) {
  return [...openRequests].filter((request) => request.userId === userId).length;
}

/**
 * A request that writes a PDF waits for the file worker inside its transaction. Queueing it before
 * the transaction starts keeps a burst of them from holding every database connection.
 * `userId` is undefined for a landlord.
 */
export async function queuePdfRequest({ userId }, handleRequest) {
  assertHasCapacity(openRequests.size, MAX_OPEN_REQUEST_COUNT);
  if (userId) assertHasCapacity(countUserRequests(userId), MAX_OPEN_REQUEST_COUNT_PER_USER);

  const request = { userId };
  openRequests.add(request);
  try {
    return await limitConcurrency(handleRequest);
  } finally {
    openRequests.delete(request);
  }
}
