import { vi } from 'vitest';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Polls `getValue` until it returns a truthy value, and resolves to that value. */
export function waitUntil(getValue, timeoutMs = DEFAULT_TIMEOUT_MS) {
  return vi.waitUntil(getValue, timeoutMs);
}
