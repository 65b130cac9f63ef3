import { hash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer as readBytes, text as readText } from 'node:stream/consumers';
import { mapValues, noop } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { startS3Simulator } from '../../dev/s3Simulator.js';
import { createDiskFileStore } from '../../src/adapters/diskFileStore.js';
import { createS3FileStore } from '../../src/adapters/s3FileStore.js';
import { readConfig } from '../../src/config.js';
import { server } from '../support/testServer.js';

const simulator = await startS3Simulator(server.settings.STORAGE_DIRECTORY);
afterAll(() => simulator.stop());

// TEST_S3_ENDPOINT and the four other TEST_S3_ settings replace the simulator with a real store.
const s3Settings = process.env.TEST_S3_ENDPOINT
  ? mapValues(simulator.settings, (_value, name) => process.env[`TEST_${name}`])
  : simulator.settings;
const config = readConfig({ ...server.settings, ...s3Settings });

describe.each([
  { name: 'disk', fileStore: createDiskFileStore(config.storageDirectory) },
  { name: 'S3', fileStore: createS3FileStore(config.s3) },
])('$name file store', ({ fileStore }) => {
  async function createObject(content, objectKey = `${randomUUID()}.original`) {
    await fileStore.writeObject(objectKey, content);
    onTestFinished(() => fileStore.deleteObject(objectKey));
    return objectKey;
  }

  it('returns the bytes of a 50 MB object unchanged', async () => {
    const content = randomBytes(50 * 1024 * 1024);
    const objectKey = await createObject(content);

    const storedContent = await readBytes(await fileStore.openObject(objectKey));

    expect(hash('sha256', storedContent)).toBe(hash('sha256', content));
  });

  it('stores only the range that a Uint8Array views', async () => {
    const objectKey = await createObject(new TextEncoder().encode('[lease]').subarray(1, 6));

    expect(await readText(await fileStore.openObject(objectKey))).toBe('lease');
  });

  it('rejects the opening of a missing object', async () => {
    await expect(fileStore.openObject(randomUUID())).rejects.toThrow(/ENOENT|NoSuchKey/);
  });

  it('rejects the opening of a deleted object', async () => {
    const objectKey = await createObject(Buffer.from('lease'));

    await fileStore.deleteObject(objectKey);

    await expect(fileStore.openObject(objectKey)).rejects.toThrow(/ENOENT|NoSuchKey/);
  });

  it('accepts the deletion of a missing object', async () => {
    await expect(fileStore.deleteObject(randomUUID())).resolves.toBeUndefined();
  });

  it('keeps an object whose key starts with a deleted key', async () => {
    const deletedKey = await createObject(Buffer.from('photo'));
    const keptKey = await createObject(Buffer.from('thumbnail'), `${deletedKey}.thumbnail`);

    await fileStore.deleteObject(deletedKey);

    expect(await readText(await fileStore.openObject(keptKey))).toBe('thumbnail');
  });
});

describe('S3 requests', () => {
  async function createStoreWithHandler(handleRequest, options) {
    const httpServer = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    onTestFinished(() => httpServer.close().closeAllConnections());
    const endpoint = `http://127.0.0.1:${httpServer.address().port}`;
    return createS3FileStore({ ...config.s3, endpoint, ...options });
  }

  it("uses the disk store's layout under the bucket", async () => {
    const fileStore = await createStoreWithHandler(
      (request, response) => response.end(request.url),
      { bucket: 'documents' },
    );

    const requestPath = await readText(await fileStore.openObject('7f3a.original'));

    expect(requestPath).toBe('/documents/7f/7f3a.original');
  });

  it('names the error code of a refused access key', async () => {
    const credentials = { accessKeyId: 'unknown', secretAccessKey: 'unknown' };
    const fileStore = createS3FileStore({ ...config.s3, credentials });

    await expect(fileStore.writeObject(randomUUID(), Buffer.from('lease'))).rejects.toThrow(
      'S3 PUT answered status 403, code InvalidAccessKeyId',
    );
  });

  it('sends the content again after a 503', async () => {
    const bodies = [];
    const fileStore = await createStoreWithHandler(async (request, response) => {
      bodies.push(await readText(request));
      response.writeHead(bodies.length === 1 ? 503 : 200).end();
    });

    await fileStore.writeObject('key', Buffer.from('lease'));

    expect(bodies).toEqual(['lease', 'lease']);
  });

  it('does not follow a redirect', async () => {
    const fileStore = await createStoreWithHandler((_request, response) => {
      response.writeHead(307, { Location: '/other' }).end();
    });

    await expect(fileStore.openObject('key')).rejects.toThrow('status 307');
  });

  it('times out when the store never answers', async () => {
    const fileStore = await createStoreWithHandler(noop, { timeoutMs: 100 });

    await expect(fileStore.openObject('key')).rejects.toThrow('Timeout');
  });

  it('times out when a download stalls', async () => {
    const fileStore = await createStoreWithHandler((_request, response) => response.write('le'), {
      timeoutMs: 100,
    });

    await expect(fileStore.openObject('key').then(readText)).rejects.toThrow('Timeout');
  });
});
