import { once } from 'node:events';
import { createServer } from 'node:http';
import { startJobWorker } from './jobs/worker.js';
import { startRealtimeServer } from './realtime/realtimeServer.js';

/** Serves `app`, the WebSocket endpoint and the job queue. `stop` lets work in progress finish. */
export async function startServer(dependencies, app) {
  const { host, port } = dependencies.config;
  const httpServer = createServer(app);
  const realtimeServer = await startRealtimeServer(dependencies, httpServer);
  await once(httpServer.listen(port, host), 'listening');
  const jobWorker = await startJobWorker(dependencies);

  return {
    async stop() {
      await Promise.all([
        once(httpServer.close(), 'close'),
        realtimeServer.stop(),
        jobWorker.stop(),
      ]);
      await dependencies.db.end();
    },
  };
}
