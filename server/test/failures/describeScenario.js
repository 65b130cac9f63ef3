import { readdir } from 'node:fs/promises';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { queryColumn, sql } from '../../src/db/queries.js';
import { listItems } from '../support/client.js';
import { getDocument } from '../support/documents.js';
import { downloadFile, downloadPdfPages } from '../support/files.js';
import { countQueuedJobs, runScheduledJob } from '../support/jobs.js';
import { listLedgerAmounts, recordPayment } from '../support/payments.js';
import { reconnectRealtime } from '../support/realtime.js';
import { synchronizeClock } from '../support/serverProcess.js';
import { server } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { createDeployment } from './deployment.js';
import { runWorkloads } from './workloads.js';

const JOB_RECOVERY_TIMEOUT_MS = 3 * 60 * 1000;
const FILE_KEY_PATTERN = /[\da-f-]{36}/g;

function waitForEmptyQueue() {
  return waitUntil(async () => (await countQueuedJobs()) === 0, JOB_RECOVERY_TIMEOUT_MS);
}

async function runScenario(deployment, { startServer, injectFailures }) {
  synchronizeClock();
  await startServer(deployment);
  const controller = new AbortController();
  const [results] = await Promise.all([
    runWorkloads(deployment, controller.signal),
    injectFailures(deployment).finally(() => controller.abort()),
  ]);
  console.table(deployment.client.countsByOperation);

  server.clock.advanceTime({ hours: 25 });
  await runScheduledJob('delete_unattached_files');
  await waitForEmptyQueue();
  return results;
}

/**
 * Runs the workloads during `injectFailures`, then checks the stored state.
 * @param {{ startServer: Function, injectFailures: Function }} scenario Each takes the deployment.
 */
export function describeScenario(title, scenario) {
  describe(title, async () => {
    const deployment = await createDeployment();
    let results;

    beforeAll(async () => {
      results = await runScenario(deployment, scenario);
    });
    beforeEach(synchronizeClock);
    afterAll(() => deployment.stop());

    it('has exactly the acknowledged payments', async () => {
      for (const { tenant, records } of results.payments) {
        const payments = await listItems(tenant.api, '/payments');
        const expectedPayments = records.map(({ id }) => ({ id, status: 'succeeded' }));
        expect(payments.toReversed()).toMatchObject(expectedPayments);
      }
    });

    it('has one ledger entry per payment', async () => {
      for (const { tenant } of results.payments) {
        const amounts = await listLedgerAmounts(tenant);
        expect(amounts.filter((amount) => amount < 0)).toEqual([-75000, -75000, -75000]);
      }
    });

    it('has one receipt per payment, numbered without a gap', async () => {
      for (const { tenant } of results.payments) {
        const payments = await listItems(tenant.api, '/payments');
        const serialNumbers = payments.map(({ receipt }) => receipt.number.split('-')[1]);
        expect(serialNumbers).toEqual(['0003', '0002', '0001']);
      }
    });

    it('has exactly the acknowledged messages', async () => {
      for (const { tenant, records } of results.attachments) {
        const messages = await listItems(tenant.api, '/messages');
        expect(messages.toReversed()).toMatchObject(records.map(({ id }) => ({ id })));
      }
    });

    it('serves each acknowledged upload byte for byte', async () => {
      for (const { tenant, records } of results.attachments) {
        for (const { fileKey, content } of records) {
          expect(await downloadFile(tenant, fileKey)).toEqual(content);
        }
      }
    });

    it('has one signature per document', async () => {
      for (const { tenant, records } of results.signatures) {
        for (const document of records) {
          expect(await getDocument(tenant, document)).toMatchObject({
            status: 'signed',
            signatures: [{ userId: tenant.userId }],
          });
        }
      }
    });

    it('serves each signed copy with its certificate page', async () => {
      for (const { tenant, records } of results.signatures) {
        for (const { signedFileKey } of records) {
          const pages = await downloadPdfPages(tenant, signedFileKey);
          expect(pages).toEqual(['Page 1', expect.stringContaining('Camille Martin')]);
        }
      }
    });

    it('stores no content without a file record a day later', async () => {
      const objectPaths = await readdir(server.settings.STORAGE_DIRECTORY, { recursive: true });
      const recordedKeys = await queryColumn(
        server.dependencies.db,
        sql`SELECT key FROM files EXCEPT SELECT file_key FROM receipts`,
      );

      expect(new Set(objectPaths.join().match(FILE_KEY_PATTERN))).toEqual(new Set(recordedKeys));
    });

    it('has sent each invitation e-mail', () => {
      for (const { tenant } of Object.values(results).flat()) {
        const subjects = server.inbox.listMessages(tenant.email).map((message) => message.subject);
        expect(subjects).toContain('Tilleul Gestion invites you to Palier');
      }
    });

    it('delivers realtime events again', async () => {
      const [{ tenant }] = results.signatures;
      const connection = await reconnectRealtime(tenant, { baseUrl: deployment.url });

      const payment = await recordPayment(tenant);

      const frame = await connection.waitForFrame('payment.recorded');
      expect(frame.data.paymentId).toBe(payment.id);
    });
  });
}
