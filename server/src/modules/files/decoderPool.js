import pLimit from 'p-limit';
import { Piscina } from 'piscina';

// A decoded HEIC photo takes hundreds of megabytes, so only one is in memory at a time.
const THREAD_COUNT = 1;
const TASK_TIMEOUT_MS = 30_000;
const MAX_THREAD_HEAP_MEGABYTES = 256;
// WebAssembly memory never shrinks: only the thread's exit releases it.
const THREAD_IDLE_TIMEOUT_MS = 5000;

const limitConcurrency = pLimit(THREAD_COUNT);

const pool = new Piscina({
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MEGABYTES },
});

/** Calls the default export of the module at `workerUrl` with `task`, off the event loop. */
export function runDecoder(workerUrl, task) {
  // Tasks queue outside the pool, so that the timeout excludes the time spent waiting.
  return limitConcurrency(() =>
    pool.run(task, { filename: workerUrl.href, signal: AbortSignal.timeout(TASK_TIMEOUT_MS) }),
  );
}
