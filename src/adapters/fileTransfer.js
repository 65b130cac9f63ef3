import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { getContentType } from './getContentType';
import { saveFile } from './saveFile';

// Expo's modules write working copies here, which remain if the app is killed during their work.
const MODULE_CACHE_DIRECTORY_NAMES = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'uploads',
];

// The cache directory is excluded from backups, and the system trims it when storage is low.
function getCacheDirectory(...segments) {
  return new Directory(Paths.cache, 'palier', ...segments);
}

// The system never trims the document directory. app.json excludes it from backups.
export function getAttachmentDirectory() {
  return new Directory(Paths.document, 'palier', 'attachments');
}

/** The current URI of a stored attachment. An iOS update changes the path of the app's container. */
function resolveAttachmentUri(storedUri) {
  return Paths.join(getAttachmentDirectory(), Paths.basename(storedUri));
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

async function findKeptFile(fileKey) {
  const directory = getCacheDirectory('kept', fileKey);
  const [file] = directory.exists ? directory.list() : [];
  return file?.uri ?? null;
}

async function downloadFile({ fileKey, url, name, isKeptOffline }) {
  // Android leaves a partial file after a failure, so only a complete one is moved to "kept".
  const temporaryDirectory = getCacheDirectory('temporary', randomUUID());
  temporaryDirectory.create({ intermediates: true });
  const file = new File(temporaryDirectory, name.replace(/[^\p{L}\p{N} ._()-]/gu, '_'));
  await File.downloadFileAsync(url, file);

  if (isKeptOffline) {
    const keptDirectory = getCacheDirectory('kept', fileKey);
    keptDirectory.create({ intermediates: true, idempotent: true });
    await file.move(keptDirectory, { overwrite: true });
  }
  return file.uri;
}

/** Resolves to `{ status, headers, body }` for any HTTP status. `onProgress` receives 0 to 1. */
async function uploadFile({ url, headers, file, onProgress }) {
  return new File(file.uri).upload(url, {
    headers,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.contentType,
    parameters: { name: file.name },
    // An iOS background session would wait for a network and send the file later.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}

async function writeTemporaryFile(base64) {
  const file = new File(getCacheDirectory('temporary'), randomUUID());
  file.create({ intermediates: true });
  file.write(base64, { encoding: 'base64' });
  return { uri: file.uri, byteCount: file.size };
}

async function deleteAllFiles() {
  deleteIfPresent(getAttachmentDirectory());
  deleteIfPresent(getCacheDirectory());
  for (const name of MODULE_CACHE_DIRECTORY_NAMES) {
    deleteIfPresent(new Directory(Paths.cache, name));
  }
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

export const fileTransfer = {
  findKeptFile,
  downloadFile,
  uploadFile,
  writeTemporaryFile,
  resolveAttachmentUri,
  saveFile,
  deleteAllFiles,
  hasFile: async (uri) => new File(uri).exists,
  readBase64: (uri) => new File(uri).base64(),
  readBytes: (uri) => new File(uri).bytes(),
  shareFile: (uri) => shareAsync(uri, { mimeType: getContentType(new File(uri)) }),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteTemporaryFiles: async () => deleteIfPresent(getCacheDirectory('temporary')),
};
