// Files to upload stay in Cache Storage, so that a draft keeps them across a reload. A URI is the
// data URL of a small preview, which an image can display, with the file's id as its fragment.
const CACHE_NAME = 'palier.files';
const EMPTY_PREVIEW_URL = 'data:,';

function getCachePath(uri) {
  return `/local-files/${uri.split('#')[1]}`;
}

export async function storeLocalFile(blob, previewUrl = EMPTY_PREVIEW_URL) {
  const uri = `${previewUrl}#${crypto.randomUUID()}`;
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCachePath(uri), new Response(blob));
  return { uri, byteCount: blob.size };
}

export async function readLocalFile(uri) {
  const response = await caches.match(getCachePath(uri));
  return response?.blob();
}

export async function deleteLocalFile(uri) {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(getCachePath(uri));
}

export function deleteLocalFiles() {
  return caches.delete(CACHE_NAME);
}
