import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startFakePaymentProvider } from '../../dev/paymentProvider/fakePaymentProvider.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createRetryingClient } from './retryingClient.js';

/**
 * Prepares the replica that a scenario breaks: the production entry behind a proxy. The test server
 * shares its database and never fails, so it creates the tenants and reads the results.
 */
export async function createDeployment() {
  const apiProxy = await startTcpProxy();
  const url = `http://${apiProxy.host}`;
  const webhookUrl = `${url}/webhooks/payment`;
  const provider = await startFakePaymentProvider({ publicUrl: url, webhookUrl });
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'palier-test-'));
  let serverProcess;

  async function startServer(settings) {
    serverProcess = await startServerProcess({
      ...provider.settings,
      TMPDIR: temporaryDirectory,
      ...settings,
    });
    apiProxy.setTarget(serverProcess.url);
  }

  async function killServer() {
    const exit = serverProcess?.sendSigkill();
    apiProxy.removeTarget();
    await exit;
  }

  async function stopDeployment() {
    await killServer();
    apiProxy.stop();
    await provider.stop();
    await rm(temporaryDirectory, { recursive: true });
  }

  const client = createRetryingClient(url);
  return { url, client, provider, startServer, killServer, stop: stopDeployment };
}
