import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, inject } from 'vitest';
import { createAdjustableClock } from '../../dev/adjustableClock.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { startStandIns } from '../../dev/standIns.js';
import { createApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';
import { closeDependencies, createDependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { startRealtimeServer } from '../../src/realtime/realtimeServer.js';

/** Each test starts at this time: 10:00 on 8 January 2027 in Paris. */
const START_TIME = '2027-01-08T09:00:00Z';

/** `stop` drops the database at `databaseUrl`. */
export async function startTestServer({ databaseUrl }) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  const standIns = await startStandIns({ publicUrl: url, loopbackUrl: url });
  const settings = {
    ...standIns.settings,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'palier-test-')),
  };
  const logLines = [];
  const logger = createLogger({ destination: { write: (line) => logLines.push(line) } });
  const clock = createAdjustableClock();
  const dependencies = { ...createDependencies({ config: readConfig(settings), logger }), clock };

  httpServer.on('request', createApp(dependencies));
  const realtimeServer = await startRealtimeServer(dependencies, httpServer);

  async function stopServer() {
    await Promise.all([realtimeServer.stop(), standIns.stop(), once(httpServer.close(), 'close')]);
    await closeDependencies(dependencies);
    await dropDatabase(settings.DATABASE_URL);
    await rm(settings.STORAGE_DIRECTORY, { recursive: true });
  }

  return { ...standIns, url, settings, dependencies, clock, logLines, stop: stopServer };
}

/** The server of the current test file. It runs no job until the test asks for it. */
export const server = await startTestServer({
  databaseUrl: await createTemporaryDatabase({ templateUrl: inject('templateUrl') }),
});

export async function resetServer() {
  server.clock.setTime(START_TIME);
  server.logLines.length = 0;
  await server.dependencies.db.query(`
    DELETE FROM rate_limits;
    SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`);
}

beforeEach(resetServer);
afterAll(() => server.stop());
