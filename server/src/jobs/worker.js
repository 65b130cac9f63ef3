import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCronItems, run as runWorkerPool } from 'graphile-worker';
import { jobs } from './jobs.js';

const CONCURRENT_JOB_COUNT = 4;
const RESTART_DELAY_MS = 1000;

/** Returns the graphile-worker options that run every job with `dependencies`. */
export function buildWorkerOptions(dependencies) {
  const taskEntries = jobs.map((job) => [job.name, (payload) => job.run(dependencies, payload)]);
  return {
    pgPool: dependencies.db,
    taskList: Object.fromEntries(taskEntries),
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') dependencies.logger.error(message);
    }),
  };
}

function startRunner(dependencies) {
  const cronItems = jobs
    .filter((job) => job.schedule)
    .map((job) => ({ task: job.name, match: job.schedule, options: { jobKey: job.name } }));

  return runWorkerPool({
    ...buildWorkerOptions(dependencies),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, graphile-worker 0.17 does not await the query that saves a job's outcome:
    // its failure is an unhandled rejection, and a shutdown can skip it.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Resolves when the runner has stopped: by itself, or because `stopRequest` resolved. */
async function runUntilStopped(dependencies, stopRequest) {
  const runner = await startRunner(dependencies);
  const isRunning = await Promise.race([
    stopRequest.then(() => true),
    once(runner.events, 'stop').then(() => false),
  ]);
  if (isRunning) await runner.stop();
  await runner.promise;
}

/** Runs queued and scheduled jobs until `stop`, which waits for those in progress. */
export function startJobWorker(dependencies) {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  // A runner stops by itself when it cannot save a job's outcome, as during a database outage.
  async function superviseRunner() {
    while (!stopController.signal.aborted) {
      await runUntilStopped(dependencies, stopRequest).catch((error) => {
        dependencies.logger.error({ err: error }, 'job runner failed');
        return delay(RESTART_DELAY_MS);
      });
    }
  }

  const supervision = superviseRunner();
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
