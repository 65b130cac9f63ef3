import { once } from 'node:events';
import { createApp } from '../../src/app.js';
import { createAdjustableClock } from '../adjustableClock.js';

/** Serves the API on a free port with an adjustable clock, so that the seed can date its records. */
export async function startSeedServer(devServer) {
  const clock = createAdjustableClock();
  const dependencies = { ...devServer.dependencies, clock };
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    ...devServer,
    dependencies,
    clock,
    baseUrl: `http://127.0.0.1:${httpServer.address().port}`,
    stop: () => once(httpServer.close(), 'close'),
  };
}
