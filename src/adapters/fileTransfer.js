import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { saveFile } from './saveFile';

// The cache directory is excluded from backups, and the system trims it when storage is low.
export function getAppDirectory(...segments) {
  return new Directory(Paths.cache, 'palier', ...segments);
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

async function findKeptFile(fileKey) {
  const directory = getAppDirectory('kept', fileKey);
  const [file] = directory.exists ? directory.list() : [];
  return file?.uri ?? null;
}

async function downloadFile({ fileKey, url, name, isKeptOffline }) {
  // Android leaves a partial file after a failure, so only a complete one is moved to "kept".
  const temporaryDirectory = getAppDirectory('temporary', randomUUID());
  temporaryDirectory.create({ intermediates: true });
  const file = new File(temporaryDirectory, name.replace(/[^\p{L}\p{N} ._-]/gu, '_'));
  await File.downloadFileAsync(url, file);

  if (isKeptOffline) {
    const keptDirectory = getAppDirectory('kept', fileKey);
    keptDirectory.create({ intermediates: true, idempotent: true });
    await file.move(keptDirectory, { overwrite: true });
  }
  return file.uri;
}

async function deleteAllFiles() {
  deleteIfPresent(getAppDirectory());
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

export const fileTransfer = {
  findKeptFile,
  downloadFile,
  saveFile,
  deleteAllFiles,
  readBase64: (uri) => new File(uri).base64(),
  shareFile: (uri) => shareAsync(uri, { mimeType: new File(uri).type }),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteTemporaryFiles: async () => deleteIfPresent(getAppDirectory('temporary')),
};
