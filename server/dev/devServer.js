import express from 'express';
import { createApp } from '../src/app.js';
import { readConfig } from '../src/config.js';
import { createDependencies } from '../src/dependencies.js';
import { startServer } from '../src/server.js';
import { createDevRouter } from './devRouter.js';
import { seedDatabaseIfEmpty } from './seed/seedDatabase.js';
import { startStandIns } from './standIns.js';

/** Starts the production app and adapters against the stand-in services. */
export async function startDevServer({ settings, logger, shouldSeed, listener }) {
  const loopbackUrl = `http://127.0.0.1:${settings.PORT}`;
  const standIns = await startStandIns({ publicUrl: settings.PUBLIC_URL, loopbackUrl });
  const config = readConfig({ ...settings, ...standIns.settings });
  const dependencies = createDependencies({ config, logger });
  // The seed backdates its uploads, so it must end before the cleanup jobs start.
  if (shouldSeed) await seedDatabaseIfEmpty({ dependencies, inbox: standIns.inbox });

  const devRouter = createDevRouter(standIns);
  const app = express().use(devRouter, createApp(dependencies));
  const server = await startServer(dependencies, app, { listener });

  return {
    ...standIns,
    dependencies,
    devRouter,
    async stop() {
      await server.stop();
      await standIns.stop();
    },
  };
}
