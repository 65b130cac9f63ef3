import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../dev/apiClient.js';
import { API_KEYS, LOGINS } from '../../dev/seed/logins.js';
import { signIn } from '../../dev/signIn.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { startTestServer } from '../support/testServer.js';
import { readComparableBody, readComparableContent } from './comparableValues.js';
import { listRecordedVersions, readRecording } from './recordings.js';
import { restoreDatabase } from './restoreDatabase.js';

// Each receipt is rendered, one at a time.
const DOWNLOADS_TIMEOUT_MS = 180_000;

async function restoreFiles({ storedFiles }, storageDirectory) {
  for (const [relativePath, content] of Object.entries(storedFiles)) {
    const filePath = path.join(storageDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content, 'base64');
  }
}

describe.each(await listRecordedVersions())('data stored by release %s', (version) => {
  let recording;
  let server;

  beforeEach(async () => {
    recording = await readRecording(version);
    const databaseUrl = await restoreDatabase(recording);
    await migrateDatabase(databaseUrl);
    server = await startTestServer({ databaseUrl });
    await restoreFiles(recording, server.settings.STORAGE_DIRECTORY);
    server.clock.setTime(recording.recordedAt);
  });
  afterEach(() => server.stop());

  it('gives each session and API key the records that it read before', async () => {
    expect.hasAssertions();
    for (const { token, path: requestPath, body } of recording.reads) {
      const client = createApiClient({ baseUrl: server.url, token });

      expect(await readComparableBody(client, requestPath), requestPath).toMatchObject(body);
    }
  });

  it(
    'serves each file and receipt with the same content',
    { timeout: DOWNLOADS_TIMEOUT_MS },
    async () => {
      expect.hasAssertions();
      for (const { token, path: requestPath, content } of recording.downloads) {
        const client = createApiClient({ baseUrl: server.url, token });

        expect(await readComparableContent(client, requestPath), requestPath).toBe(content);
      }
    },
  );

  it('settles the open charges with a new payment', async () => {
    const tenant = await signIn({ baseUrl: server.url, inbox: server.inbox }, LOGINS.camille);
    const admin = createApiClient({ baseUrl: server.url, token: API_KEYS.tilleul });
    const { lease } = await tenant.get('/home');

    await admin.post(`/admin/leases/${lease.id}/payments`, { amountCents: 75000, method: 'cash' });

    expect(await tenant.get('/balance')).toEqual({ balanceCents: 0, openItems: [] });
  });
});
