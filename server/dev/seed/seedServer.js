import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from '../../src/app.js';
import { createAdjustableClock } from '../adjustableClock.js';

/** Serves the API on a free port with an adjustable clock, so that the seed can date its records. */
export async function startSeedServer(dependencies) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  const baseUrl = `http://127.0.0.1:${httpServer.address().port}`;
  const config = { ...dependencies.config, publicUrl: baseUrl };
  const clock = createAdjustableClock();
  httpServer.on('request', createApp({ ...dependencies, config, clock }));
  return { clock, baseUrl, stop: () => once(httpServer.close(), 'close') };
}
