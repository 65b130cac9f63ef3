// Runs the dev server on a temporary database for the app's tests, until its parent disconnects.
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { runOnce as runQueuedJobs } from 'graphile-worker';
import { runCommand } from '../src/cli/runCommand.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { buildWorkerOptions } from '../src/jobs/worker.js';
import { createLogger } from '../src/logger.js';
import { createLandlord } from '../src/modules/landlords/credentials.service.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { startDevServer } from './devServer.js';

const { previewDirectory, template, createsTemplate } = JSON.parse(process.argv[2]);

function addTestRoutes({ devRouter, dependencies }) {
  devRouter.use(express.static(previewDirectory));
  devRouter.post('/dev/landlords', async (_request, response) => {
    // Each test creates a landlord and signs in, and together they would exceed the limit per IP.
    await dependencies.db.query("DELETE FROM rate_limits WHERE key LIKE 'sign_in_per_ip:%'");

    const fields = { name: 'Tilleul Gestion', paymentProfileId: 'pro_test' };
    response.json(await createLandlord(dependencies, fields));
  });
}

await runCommand(async () => {
  // PUBLIC_URL needs the port. It stays bound, or another socket could take it during the startup.
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  const apiUrl = `http://127.0.0.1:${port}`;

  const databaseUrl = await createTemporaryDatabase({ templateUrl: template?.databaseUrl });
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'palier-test-'));
  if (template) await cp(template.storageDirectory, storageDirectory, { recursive: true });
  else await migrateDatabase(databaseUrl);

  const server = await startDevServer({
    settings: {
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: apiUrl,
      PORT: port,
      STORAGE_DIRECTORY: storageDirectory,
    },
    listener,
    shouldSeed: createsTemplate,
    logger: createLogger({ level: 'error' }),
  });
  addTestRoutes(server);

  if (createsTemplate) {
    await runQueuedJobs(buildWorkerOptions(server.dependencies));
    // PostgreSQL copies only a database that has no connection.
    await server.stop();
  }

  process.once('disconnect', async () => {
    if (!createsTemplate) await server.stop();
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true });
  });
  process.send({ apiUrl, databaseUrl, storageDirectory });
});
