import { hash } from 'node:crypto';
import { extractText } from 'unpdf';

// A signed URL depends on the server's address and on the time of the request.
const VOLATILE_FIELDS = ['url', 'thumbnailUrl', 'logoUrl', 'expiresAt'];

function omitVolatileField(name, value) {
  return VOLATILE_FIELDS.includes(name) ? undefined : value;
}

export async function readComparableBody(client, path) {
  return JSON.parse(JSON.stringify(await client.get(path), omitVolatileField));
}

async function downloadBytes(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Returns the hash of a stored file and its thumbnail, or the text of a receipt. */
export async function readComparableContent(client, path) {
  const { url, thumbnailUrl, byteCount } = await client.get(path);
  const content = await downloadBytes(url);

  const isRenderedOnRequest = byteCount === null;
  if (isRenderedOnRequest) {
    const { text } = await extractText(content, { mergePages: true });
    return text;
  }
  const thumbnail = thumbnailUrl ? await downloadBytes(thumbnailUrl) : Buffer.alloc(0);
  return hash('sha256', Buffer.concat([content, thumbnail]));
}
