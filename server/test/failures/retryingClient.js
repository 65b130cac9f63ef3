import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { random } from 'es-toolkit';
import { vi } from 'vitest';

const RETRY_OPTIONS = { timeout: 5 * 60 * 1000, interval: 200 };
// Few failures fall between a commit and its response, so the client also discards responses.
const LOST_RESPONSE_PROBABILITY = 0.2;

/** Repeats each request until the server answers it, and counts the outcomes by operation. */
export function createRetryingClient(baseUrl) {
  const events = new EventEmitter();
  const countsByOperation = {};

  function recordOutcome(operation, outcome, durationMs) {
    countsByOperation[operation] ??= { answered: 0, failed: 0 };
    countsByOperation[operation][outcome] += 1;
    events.emit(`${operation} ${outcome}`, durationMs);
  }

  async function attemptRequest(operation, sendRequest) {
    const startTimeMs = performance.now();
    events.emit(`${operation} sent`);
    try {
      const response = await sendRequest();
      const text = await response.text();
      if (response.status >= 500) throw new Error(`${operation} answered ${text}`);
      recordOutcome(operation, 'answered', performance.now() - startTimeMs);
      return { isAccepted: response.ok, text };
    } catch (error) {
      recordOutcome(operation, 'failed');
      throw error;
    }
  }

  /** Resolves to the response body. A 4xx is final: no retry may cause a refusal. */
  async function retryRequest(operation, sendRequest) {
    const { isAccepted, text } = await vi.waitFor(async () => {
      const response = await attemptRequest(operation, sendRequest);
      if (Math.random() < LOST_RESPONSE_PROBABILITY) throw new Error('response was discarded');
      return response;
    }, RETRY_OPTIONS);
    if (!isAccepted) throw new Error(`${operation} answered ${text}`);
    return text ? JSON.parse(text) : null;
  }

  return {
    countsByOperation,
    retryRequest,

    sendPost(operation, { token, path, body }) {
      const options = {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Idempotency-Key': randomUUID() },
        body: body instanceof FormData ? body : JSON.stringify(body),
      };
      return retryRequest(operation, () => fetch(`${baseUrl}${path}`, options));
    },

    waitForOutcome: (operation, outcome) => once(events, `${operation} ${outcome}`),

    /** Times one request of `operation`, then resolves at a random point of the next one. */
    async waitForRequestInProgress(operation) {
      const [durationMs] = await once(events, `${operation} answered`);
      await once(events, `${operation} sent`);
      await delay(random(durationMs));
    },
  };
}
