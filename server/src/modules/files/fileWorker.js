import pLimit from 'p-limit';
import { Piscina } from 'piscina';

// A parsed PDF can take hundreds of megabytes, so only one is in memory at a time.
const THREAD_COUNT = 1;
const TASK_TIMEOUT_MS = 30_000;
const MEMORY_CHECK_INTERVAL_MS = 50;
const MAX_THREAD_HEAP_MEGABYTES = 256;

const limitConcurrency = pLimit(THREAD_COUNT);

const pool = new Piscina({
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  // Loading the libraries and fonts takes much longer than rendering a PDF.
  idleTimeout: Infinity,
  // A thread that blocks in Atomics.wait never collects the garbage of its last task.
  atomics: 'disabled',
  resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MEGABYTES },
});

async function runTask(workerUrl, task, { maxMemoryGrowthBytes = Infinity }) {
  // resourceLimits does not count ArrayBuffers, so the process's resident memory is polled.
  const maxResidentBytes = process.memoryUsage.rss() + maxMemoryGrowthBytes;
  const controller = new AbortController();
  const memoryTimer = setInterval(() => {
    if (process.memoryUsage.rss() > maxResidentBytes) controller.abort();
  }, MEMORY_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => controller.abort(), TASK_TIMEOUT_MS);

  try {
    return await pool.run(task, { filename: workerUrl.href, signal: controller.signal });
  } finally {
    clearInterval(memoryTimer);
    clearTimeout(timeoutTimer);
  }
}

/** Calls the default export of the module at `workerUrl` with `task`, off the event loop. */
export function runFileTask(workerUrl, task, limits = {}) {
  // Tasks queue outside the pool, so that their limits exclude the time spent waiting.
  return limitConcurrency(() => runTask(workerUrl, task, limits));
}
