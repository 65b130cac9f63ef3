import { createApp } from './app.js';
import { runCommand } from './cli/runCommand.js';
import { readConfig } from './config.js';
import { assertDatabaseIsMigrated } from './db/migrate.js';
import { createDependencies } from './dependencies.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

// The listeners stay installed: under npm, one signal to the process group arrives twice.
function waitForStopSignal() {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger();
  const dependencies = createDependencies({ config, logger });
  await assertDatabaseIsMigrated(dependencies.db);

  const server = await startServer(dependencies, createApp(dependencies));
  const stopSignal = waitForStopSignal();
  logger.info({ host: config.host, port: server.port }, 'listening');

  logger.info({ signal: await stopSignal }, 'stopping');
  setTimeout(() => {
    logger.error(`shutdown exceeded SHUTDOWN_TIMEOUT_SECONDS=${config.shutdownTimeoutSeconds}`);
    process.exit(1);
  }, config.shutdownTimeoutSeconds * 1000);
  await server.stop();
  logger.info('stopped');
  // After a database outage, a retry timer of graphile-worker can outlive its runner.
  process.exit(0);
});
