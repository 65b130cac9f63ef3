import { hash, randomUUID } from 'node:crypto';
import { createLandlord, createTenant } from '../support/accounts.js';
import { buildSignatureImage, sendDocument } from '../support/documents.js';
import { buildPdf } from '../support/files.js';
import { postCharge } from '../support/payments.js';
import { server } from '../support/testServer.js';

const REQUESTS_PER_TENANT = 3;

export const OPERATIONS = ['recorded payment', 'checkout', 'webhook', 'upload', 'signature'];

async function createWorkloadTenant() {
  // Every tenant signs in from the loopback address, which would exceed the limit per IP.
  await server.dependencies.db.query("DELETE FROM rate_limits WHERE key LIKE 'sign_in_per_ip:%'");
  return createTenant({ landlord: await createLandlord({ onlinePaymentEnabled: true }) });
}

function uploadContent(client, { token }, content) {
  const body = new FormData();
  body.append('file', new Blob([content]), 'upload');
  return client.sendPost('upload', { token, path: '/files', body });
}

async function recordRentPayment({ client }, tenant) {
  await postCharge(tenant);
  return client.sendPost('recorded payment', {
    token: tenant.landlord.apiKey,
    path: `/admin/leases/${tenant.lease.id}/payments`,
    body: { amountCents: 75000, method: 'cash' },
  });
}

async function payRentOnline({ client, provider }, tenant) {
  await postCharge(tenant);
  const payment = await client.sendPost('checkout', { token: tenant.token, path: '/payments' });
  provider.payments.get(payment.id).status = 'succeeded';
  await client.retryRequest('webhook', () =>
    provider.sendWebhook({ paymentId: payment.id, eventType: 'payment_succeeded' }),
  );
  return payment;
}

async function sendAttachment({ client }, tenant) {
  const content = await buildPdf({ text: randomUUID() });
  const { fileKey } = await uploadContent(client, tenant, content);
  const { id } = await client.sendPost('message', {
    token: tenant.token,
    path: '/messages',
    body: { text: 'My insurance certificate', attachmentKeys: [fileKey] },
  });
  return { id, fileKey, content };
}

async function signAmendment({ client }, tenant) {
  const content = await buildPdf();
  const document = await sendDocument(tenant, { content });
  const { fileKey: imageKey } = await uploadContent(client, tenant, await buildSignatureImage());
  return client.sendPost('signature', {
    token: tenant.token,
    path: `/documents/${document.id}/signatures`,
    body: { imageKey, docHash: hash('sha256', content) },
  });
}

/** Returns `{ tenant, records }` per tenant. `records` are what the server acknowledged. */
async function runWorkload(deployment, createRecord, signal) {
  const results = [];
  while (!signal.aborted) {
    const tenant = await createWorkloadTenant();
    const records = [];
    while (records.length < REQUESTS_PER_TENANT) {
      records.push(await createRecord(deployment, tenant));
    }
    results.push({ tenant, records });
  }
  return results;
}

/** Runs the four workloads concurrently until `signal` aborts. */
export async function runWorkloads(deployment, signal) {
  const [recordedPayments, onlinePayments, attachments, signatures] = await Promise.all([
    runWorkload(deployment, recordRentPayment, signal),
    runWorkload(deployment, payRentOnline, signal),
    runWorkload(deployment, sendAttachment, signal),
    runWorkload(deployment, signAmendment, signal),
  ]);
  return { payments: [...recordedPayments, ...onlinePayments], attachments, signatures };
}
