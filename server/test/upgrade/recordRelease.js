// Records what this version stores for the sample data, which upgrade.test.js then has to open.
import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { uniqBy } from 'es-toolkit';
import { createApiClient } from '../../dev/apiClient.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { API_KEYS, LOGINS } from '../../dev/seed/logins.js';
import { seedDatabaseIfEmpty } from '../../dev/seed/seedDatabase.js';
import { startSeedServer } from '../../dev/seed/seedServer.js';
import { signIn } from '../../dev/signIn.js';
import { startStandIns } from '../../dev/standIns.js';
import { runCommand } from '../../src/cli/runCommand.js';
import { readConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { closeDependencies, createDependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { writeRecording } from './recordings.js';
import { recordResponses } from './recordResponses.js';

const MAX_DUMP_BYTES = 64 * 1024 * 1024;
// The seed follows no URL, and the server that records the responses has its own address.
const UNUSED_URL = 'http://127.0.0.1';

function dumpDatabase(databaseUrl) {
  const options = ['--no-owner', '--no-privileges', '--rows-per-insert=1000', databaseUrl];
  const dump = execFileSync('pg_dump', options, { encoding: 'utf8', maxBuffer: MAX_DUMP_BYTES });
  // Only psql accepts these two commands.
  return dump.replace(/^\\(un)?restrict .*$/gm, '');
}

async function readStoredFiles(storageDirectory) {
  const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
  const storedFiles = {};
  for (const { parentPath, name } of entries.filter((entry) => entry.isFile())) {
    const filePath = path.join(parentPath, name);
    storedFiles[path.relative(storageDirectory, filePath)] = await readFile(filePath, 'base64');
  }
  return storedFiles;
}

async function recordAllResponses({ baseUrl, inbox }) {
  const results = [];
  for (const login of Object.values(LOGINS)) {
    const client = await signIn({ baseUrl, inbox }, login);
    const { role } = await client.get('/me');
    results.push(await recordResponses(client, { token: client.token, role }));
  }
  for (const token of Object.values(API_KEYS)) {
    const client = createApiClient({ baseUrl, token });
    results.push(await recordResponses(client, { token, role: 'admin' }));
  }
  const downloads = results.flatMap((result) => result.downloads);
  return {
    reads: results.flatMap((result) => result.reads),
    downloads: uniqBy(downloads, (download) => download.content),
  };
}

async function createRecording({ dependencies, inbox }) {
  const { databaseUrl, storageDirectory } = dependencies.config;
  await migrateDatabase(databaseUrl);
  await seedDatabaseIfEmpty({ dependencies, inbox });

  const server = await startSeedServer(dependencies);
  const responses = await recordAllResponses({ ...server, inbox }).finally(server.stop);
  return {
    recordedAt: new Date(),
    databaseDump: dumpDatabase(databaseUrl),
    storedFiles: await readStoredFiles(storageDirectory),
    ...responses,
  };
}

await runCommand(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'palier-release-'));
  const standIns = await startStandIns({ publicUrl: UNUSED_URL, loopbackUrl: UNUSED_URL });
  const config = readConfig({
    ...standIns.settings,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: UNUSED_URL,
    STORAGE_DIRECTORY: storageDirectory,
  });
  const dependencies = createDependencies({ config, logger: createLogger({ level: 'error' }) });

  try {
    const recording = await createRecording({ dependencies, inbox: standIns.inbox });
    await writeRecording(process.env.npm_package_version, recording);
  } finally {
    await Promise.all([standIns.stop(), closeDependencies(dependencies)]);
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true });
  }
});
