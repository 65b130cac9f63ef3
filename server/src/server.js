import { once } from 'node:events';
import { createServer } from 'node:http';
import { closeDependencies } from './dependencies.js';
import { startSpoolCleanup } from './http/uploadSpool.js';
import { startJobWorker } from './jobs/worker.js';
import { startRealtimeServer } from './realtime/realtimeServer.js';

// Longer than a proxy's usual 60 seconds, so that the proxy never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_CHECK_INTERVAL_MS = 100;

async function drainHttpServer(httpServer) {
  // `close` ends only the connections that are idle now. The others would serve more requests.
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const timer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_CHECK_INTERVAL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(timer);
}

/**
 * Serves `app`, the WebSocket endpoint and the job queue. `stop` lets work in progress finish.
 * `listener` is a bound net.Server to take over, instead of the configured host and port.
 */
export async function startServer(dependencies, app, { listener } = {}) {
  const { host, port } = dependencies.config;
  const spoolCleanup = await startSpoolCleanup(dependencies);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const realtimeServer = await startRealtimeServer(dependencies, httpServer);
  await once(httpServer.listen(listener ?? { host, port }), 'listening');
  const jobWorker = startJobWorker(dependencies);

  return {
    port: httpServer.address().port,
    async stop() {
      spoolCleanup.stop();
      await Promise.all([drainHttpServer(httpServer), realtimeServer.stop(), jobWorker.stop()]);
      await closeDependencies(dependencies);
    },
  };
}
