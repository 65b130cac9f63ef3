import { Logger, parseCronItems, run as runWorkerPool } from 'graphile-worker';
import { jobs } from './jobs.js';

const CONCURRENT_JOB_COUNT = 4;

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

export function startJobWorker(dependencies) {
  const cronItems = jobs
    .filter((job) => job.schedule)
    .map((job) => ({ task: job.name, match: job.schedule, options: { jobKey: job.name } }));

  return runWorkerPool({
    ...buildWorkerOptions(dependencies),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
  });
}
