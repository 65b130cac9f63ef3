import { once } from 'node:events';
import { createApp } from '../../src/app.js';
import { createAdjustableClock } from '../adjustableClock.js';

/** Serves the API on a free port with an adjustable clock, so that the seed can date its records. */
export async function startSeedServer(dependencies) {
  const clock = createAdjustableClock();
  const httpServer = createApp({ ...dependencies, clock }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    clock,
    baseUrl: `http://127.0.0.1:${httpServer.address().port}`,
    stop: () => once(httpServer.close(), 'close'),
  };
}
