import { fork } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';

/** Starts the real server, with its stand-ins, on a temporary database. It also serves the preview. */
export async function startServer({ isSeeded = false } = {}) {
  const serverArguments = [`--port=${await getPort()}`, '--preview-directory=dev/dist'];
  if (isSeeded) serverArguments.push('--seed');
  const child = fork('server/dev/temporaryServer.js', serverArguments, { execArgv: [] });

  const { apiUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`server exited with status ${exitCode}`)));
  });

  async function stopServer() {
    child.disconnect();
    await once(child, 'exit');
  }
  return { apiUrl, stopServer };
}
