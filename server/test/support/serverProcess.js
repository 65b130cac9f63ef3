import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { server } from './testServer.js';

const NODE_ARGUMENTS = ['--import', './test/support/exitWithParent.js', 'src/index.js'];

/** Runs the production entry in a child process, on a free loopback port. */
export async function startServerProcess(settings) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    env: { ...server.settings, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logReader = createInterface(child.stdout);

  function waitForLogEntry(message) {
    return new Promise((resolve, reject) => {
      logReader.on('line', (line) => {
        const entry = JSON.parse(line);
        if (entry.msg?.startsWith(message)) resolve(entry);
      });
      exitCode.then((code) => reject(new Error(`exit code ${code} before log "${message}"`)));
    });
  }

  const { port } = await waitForLogEntry('listening');
  return {
    url: `http://127.0.0.1:${port}`,
    waitForLogEntry,
    waitForExit: () => exitCode,
    /** Resolves once the process has begun to stop. */
    async sendSigterm() {
      child.kill('SIGTERM');
      await waitForLogEntry('stopping');
    },
    /** Resolves once the process has exited. */
    async sendSigkill() {
      child.kill('SIGKILL');
      await exitCode;
    },
  };
}

/** Starts a second replica of the test server, until the current test ends. */
export async function startReplica(settings) {
  const replica = await startServerProcess(settings);
  onTestFinished(replica.sendSigkill);
  return replica;
}

/** A child process has the system clock, and would reject sessions created at another date. */
export function synchronizeClock() {
  server.clock.setTime(new Date());
}
