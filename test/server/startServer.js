import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts the real server, with its stand-ins, on a temporary database. It also serves the preview.
 * With `createsTemplate` it only seeds, and its result is the `template` that other servers copy.
 */
export async function startServer({ template, createsTemplate } = {}) {
  const options = { previewDirectory: 'dev/dist', template, createsTemplate };
  const child = fork('server/dev/temporaryServer.js', [JSON.stringify(options)], { execArgv: [] });

  const locations = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`server exited with status ${exitCode}`)));
  });

  async function stopServer() {
    child.disconnect();
    await once(child, 'exit');
  }
  return { ...locations, stopServer };
}
