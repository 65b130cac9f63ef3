import { afterAll } from 'vitest';
import { startS3Simulator } from '../../dev/s3Simulator.js';
import { readConfig } from '../../src/config.js';
import { queryRow, sql } from '../../src/db/queries.js';
import { createFileStore } from '../../src/dependencies.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { server } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { describeScenario } from './describeScenario.js';

const INTERRUPTED_OPERATIONS = ['checkout', 'upload', 'signature'];
const OUTAGE_COUNT = 9;

const simulator = await startS3Simulator(server.settings.STORAGE_DIRECTORY);
const s3Proxy = await startTcpProxy();
const smtpProxy = await startTcpProxy();
const providerProxy = await startTcpProxy();
const proxies = [s3Proxy, smtpProxy, providerProxy];
const config = readConfig({ ...server.settings, ...simulator.settings });
server.dependencies.fileStore = createFileStore(config);

afterAll(() => Promise.all([...proxies, simulator].map((service) => service.stop())));

function connectServices({ provider }) {
  s3Proxy.setTarget(simulator.settings.S3_ENDPOINT);
  smtpProxy.setTarget(server.inbox.url);
  providerProxy.setTarget(provider.settings.PAYMENT_PROVIDER_URL);
}

function findFailedEmailJob(createdAfter) {
  return queryRow(
    server.dependencies.db,
    sql`
      SELECT id FROM graphile_worker.jobs
      WHERE task_identifier = 'send_invitation_email' AND last_error IS NOT NULL
        AND created_at > ${createdAfter}`,
  );
}

/** Lasts until each service has failed a caller, and a payment has been recorded without them. */
async function disconnectServices({ client }) {
  const startTime = new Date();
  proxies.forEach((proxy) => proxy.removeTarget());
  await client.waitForOutcome('checkout', 'failed');
  await client.waitForOutcome('upload', 'failed');
  await waitUntil(() => findFailedEmailJob(startTime));
  await client.waitForOutcome('recorded payment', 'answered');
}

const title = `a server that lost SMTP, the payment provider and S3 ${OUTAGE_COUNT} times`;

describeScenario(title, {
  async startServer(deployment) {
    connectServices(deployment);
    await deployment.startServer({
      ...simulator.settings,
      S3_ENDPOINT: `http://${s3Proxy.host}`,
      SMTP_URL: `smtp://${smtpProxy.host}`,
      PAYMENT_PROVIDER_URL: `http://${providerProxy.host}`,
    });
  },

  async injectFailures(deployment) {
    for (let index = 0; index < OUTAGE_COUNT; index += 1) {
      const operation = INTERRUPTED_OPERATIONS[index % INTERRUPTED_OPERATIONS.length];
      await deployment.client.waitForRequestInProgress(operation);
      await disconnectServices(deployment);
      connectServices(deployment);
    }
  },
});
