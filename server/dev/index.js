import { networkInterfaces } from 'node:os';
import path from 'node:path';
import createPrettyStream from 'pino-pretty';
import { runCommand } from '../src/cli/runCommand.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';
import { createDatabaseIfAbsent, DEV_DATABASE_URL } from './databases.js';
import { startDevServer } from './devServer.js';
import { API_KEYS, LOGINS } from './seed/logins.js';

const PORT = process.env.PORT ?? '4000';

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? '127.0.0.1';
}

function printSummary(publicUrl) {
  console.log(`\nAPI           ${publicUrl}`);
  console.log(`API explorer  http://localhost:${PORT}/dev/explorer/`);
  console.log(`Checkouts     http://localhost:${PORT}/dev/checkout (settles pending payments)`);
  console.log(`API keys      ${Object.values(API_KEYS).join(', ')}`);
  console.log('\nTest logins. Each sign-in code is printed here.');
  for (const { email, description } of Object.values(LOGINS)) {
    console.log(`  ${email.padEnd(22)}${description}`);
  }
  console.log();
}

function printMessage({ to, subject, signInCode }) {
  console.log(signInCode ? `Sign-in code for ${to}: ${signInCode}` : `E-mail to ${to}: ${subject}`);
}

await runCommand(async () => {
  await createDatabaseIfAbsent(DEV_DATABASE_URL);
  await migrateDatabase(DEV_DATABASE_URL);

  // File and checkout URLs derive from this one, so it must be reachable from a phone.
  const publicUrl = process.env.PUBLIC_URL ?? `http://${getLanAddress()}:${PORT}`;
  const server = await startDevServer({
    shouldSeed: true,
    logger: createLogger({ level: 'warn', destination: createPrettyStream() }),
    settings: {
      DATABASE_URL: DEV_DATABASE_URL,
      PUBLIC_URL: publicUrl,
      HOST: process.env.HOST ?? '0.0.0.0',
      PORT,
      STORAGE_DIRECTORY: path.join(import.meta.dirname, 'storage'),
    },
  });

  printSummary(publicUrl);
  server.inbox.events.on('message', printMessage);
  // The root "dev" script waits for this message before it starts Expo.
  process.send?.({ publicUrl });
});
