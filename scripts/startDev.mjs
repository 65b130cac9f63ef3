// Starts the dev server, then Expo, which keeps the terminal for its keys. Each stops the other.
import { fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

if (!existsSync('server/node_modules')) {
  console.error('The server\'s packages are missing. Run "npm ci --prefix server".');
  process.exit(1);
}

function startChild(modulePath, childArguments, options) {
  const child = fork(modulePath, childArguments, options);
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
  return child;
}

process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

const server = startChild('server/dev/index.js', [], {
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
server.once('message', ({ publicUrl }) => {
  startChild(EXPO_CLI_PATH, ['start', ...process.argv.slice(2)], {
    cwd: 'dev',
    env: { ...process.env, EXPO_PUBLIC_API_URL: publicUrl },
  });
});
