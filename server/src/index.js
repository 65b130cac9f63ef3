import { createApp } from './app.js';
import { runCommand } from './cli/runCommand.js';
import { readConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger();
  const dependencies = createDependencies({ config, logger });

  const server = await startServer(dependencies, createApp(dependencies));
  logger.info({ host: config.host, port: config.port }, 'listening');

  process.once('SIGINT', server.stop);
  process.once('SIGTERM', server.stop);
});
