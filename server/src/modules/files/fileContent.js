import { buffer as readStream } from 'node:stream/consumers';
import { UnavailableError } from '../../errors.js';

export const FILE_VARIANTS = ['original', 'thumbnail'];

function getObjectKey(fileKey, variant) {
  return `${fileKey}.${variant}`;
}

function throwStoreUnavailable(error) {
  throw new UnavailableError('file_store_unavailable', 'file store request failed', error);
}

export function writeFileContent({ fileStore }, { fileKey, variant = 'original', content }) {
  return fileStore
    .writeObject(getObjectKey(fileKey, variant), content)
    .catch(throwStoreUnavailable);
}

export function openFileContent({ fileStore }, { fileKey, variant = 'original' }) {
  return fileStore.openObject(getObjectKey(fileKey, variant)).catch(throwStoreUnavailable);
}

export async function readFileContent(dependencies, { fileKey, variant }) {
  const stream = await openFileContent(dependencies, { fileKey, variant });
  return readStream(stream).catch(throwStoreUnavailable);
}

export async function deleteFileContents({ fileStore }, { fileKeys }) {
  for (const fileKey of fileKeys) {
    for (const variant of FILE_VARIANTS) {
      await fileStore.deleteObject(getObjectKey(fileKey, variant));
    }
  }
}
