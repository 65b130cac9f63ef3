// Runs the dev server on a temporary database for the app's tests, until its parent disconnects.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import express from 'express';
import { runCommand } from '../src/cli/runCommand.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';
import { createLandlord } from '../src/modules/landlords/landlords.service.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { startDevServer } from './devServer.js';
import { seedDatabaseIfEmpty } from './seed/seedDatabase.js';

const { values: options } = parseArgs({
  options: {
    port: { type: 'string' },
    'preview-directory': { type: 'string' },
    seed: { type: 'boolean' },
  },
});

await runCommand(async () => {
  const settings = {
    DATABASE_URL: await createTemporaryDatabase(),
    PUBLIC_URL: `http://127.0.0.1:${options.port}`,
    PORT: options.port,
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'palier-test-')),
  };
  await migrateDatabase(settings.DATABASE_URL);
  const server = await startDevServer({ settings, logger: createLogger({ level: 'error' }) });

  server.devRouter.use(express.static(options['preview-directory']));
  server.devRouter.post('/dev/landlords', async (_request, response) => {
    const fields = { name: 'Tilleul Gestion', paymentProfileId: 'pro_test' };
    response.json(await createLandlord(server.dependencies, fields));
  });
  if (options.seed) await seedDatabaseIfEmpty(server);

  process.once('disconnect', async () => {
    await server.stop();
    await dropDatabase(settings.DATABASE_URL);
    await rm(settings.STORAGE_DIRECTORY, { recursive: true });
  });
  process.send({ apiUrl: settings.PUBLIC_URL });
});
