import { AwsV4Signer } from 'aws4fetch';
import { Agent, request as sendHttpRequest, RetryAgent } from 'undici';
import { computeSha256 } from '../crypto.js';
import { getRelativeObjectPath } from './objectPath.js';

const DEFAULT_TIMEOUT_MS = 20_000;
// S3 expects clients to retry an occasional 500 or 503. The delays are in milliseconds.
const RETRY_OPTIONS = { maxRetries: 2, minTimeout: 200, maxTimeout: 1000 };

/** Implements the disk store's contract with path-style S3 requests. */
export function createS3FileStore(options) {
  const { endpoint, bucket, region, credentials, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  // bodyTimeout limits the wait for each chunk, so it never interrupts a slow phone's download.
  const dispatcher = new RetryAgent(
    new Agent({ connectTimeout: timeoutMs, headersTimeout: timeoutMs, bodyTimeout: timeoutMs }),
    RETRY_OPTIONS,
  );

  /** Resolves to the response body, a stream that the caller must consume. */
  async function sendRequest(method, objectKey, content) {
    const signer = new AwsV4Signer({
      ...credentials,
      service: 's3',
      region,
      method,
      url: `${endpoint}/${bucket}/${getRelativeObjectPath(objectKey)}`,
      // With a signed hash, the store refuses content that was altered in transit.
      headers: { 'X-Amz-Content-Sha256': computeSha256(content ?? '').toString('hex') },
    });
    const { url, headers } = await signer.sign();
    const response = await sendHttpRequest(url, { method, headers, body: content, dispatcher });

    if (response.statusCode >= 300) {
      // The rest of an error's body can repeat the access key id and the signature.
      const errorCode = /<Code>(\w+)<\/Code>/.exec(await response.body.text())?.[1];
      throw new Error(`S3 ${method} answered status ${response.statusCode}, code ${errorCode}`);
    }
    return response.body;
  }

  return {
    async writeObject(objectKey, content) {
      const body = await sendRequest('PUT', objectKey, content);
      await body.dump();
    },

    openObject: (objectKey) => sendRequest('GET', objectKey),

    async deleteObject(objectKey) {
      const body = await sendRequest('DELETE', objectKey);
      await body.dump();
    },
  };
}
