import { executeStatement, sql } from '../../src/db/queries.js';
import { server } from '../support/testServer.js';
import { describeScenario } from './describeScenario.js';
import { OPERATIONS } from './workloads.js';

const DISCONNECTION_COUNT = 25;
const APPLICATION_NAME = 'palier-under-test';

function terminateConnections() {
  return executeStatement(
    server.dependencies.db,
    sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = ${APPLICATION_NAME}`,
  );
}

const title = `a server that lost its database connections ${DISCONNECTION_COUNT} times`;

// The process is never restarted, so a crash fails the scenario.
describeScenario(title, {
  async startServer(deployment) {
    const databaseUrl = new URL(server.settings.DATABASE_URL);
    databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
    await deployment.startServer({ DATABASE_URL: databaseUrl.href });
  },

  async injectFailures(deployment) {
    for (let index = 0; index < DISCONNECTION_COUNT; index += 1) {
      await deployment.client.waitForRequestInProgress(OPERATIONS[index % OPERATIONS.length]);
      await terminateConnections();
    }
  },
});
