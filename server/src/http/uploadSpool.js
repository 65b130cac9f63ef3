import { lstatSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DIRECTORY_PREFIX = 'palier-upload-';
const DIRECTORY_TTL_MS = 60 * 60 * 1000;
const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

/** Creates the temporary directory of one upload. Other system users cannot read it. */
export function createSpoolDirectory() {
  return mkdtemp(path.join(tmpdir(), DIRECTORY_PREFIX));
}

export function deleteSpoolDirectory({ logger }, directory) {
  return rm(directory, { recursive: true, force: true }).catch((error) => {
    logger.error({ err: error }, 'temporary upload was not deleted');
  });
}

async function deleteExpiredDirectories(dependencies) {
  const names = await readdir(tmpdir());
  for (const name of names.filter((candidate) => candidate.startsWith(DIRECTORY_PREFIX))) {
    const directory = path.join(tmpdir(), name);
    // An upload in progress can delete its directory after `readdir`.
    const stats = lstatSync(directory, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > DIRECTORY_TTL_MS) {
      await deleteSpoolDirectory(dependencies, directory);
    }
  }
}

/**
 * Deletes the uploads that a killed process left. A timer replaces a scheduled job, because a job
 * runs on one replica and each host has its own temporary directory.
 */
export async function startSpoolCleanup(dependencies) {
  function runCleanup() {
    return deleteExpiredDirectories(dependencies).catch((error) => {
      dependencies.logger.error({ err: error }, 'temporary directory cleanup failed');
    });
  }

  await runCleanup();
  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  return { stop: () => clearInterval(timer) };
}
