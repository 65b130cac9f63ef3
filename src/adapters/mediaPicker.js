import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { UPLOAD_CONTENT_TYPES } from '../config/uploads';
import { getAttachmentDirectory } from './fileTransfer';
import { resizeImage } from './resizeImage';

const DEFAULT_PHOTO_NAME = 'photo.jpg';
const DEFAULT_CONTENT_TYPE = 'image/jpeg';

async function replaceWithResizedImage(original) {
  // The phone cannot decode every image that the server can, so the server judges the original.
  const resized = await resizeImage(original).catch(() => original);
  if (resized !== original) new File(original.uri).delete();
  return resized;
}

async function importAsset(asset, name) {
  const original = { uri: asset.uri, contentType: asset.mimeType ?? DEFAULT_CONTENT_TYPE };
  const isImage = original.contentType.startsWith('image/');
  const { uri, contentType } = isImage ? await replaceWithResizedImage(original) : original;

  const directory = getAttachmentDirectory();
  directory.create({ intermediates: true, idempotent: true });
  const source = new File(uri);
  const destination = new File(directory, `${randomUUID()}${source.extension}`);
  await source.move(destination);
  return { uri: destination.uri, name, contentType, byteCount: destination.size };
}

async function importAssets(result, getName) {
  const files = [];
  // One at a time, because a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of result?.assets ?? []) files.push(await importAsset(asset, getName(asset)));
  return files;
}

async function requestCameraAccess() {
  const { granted } = await requestCameraPermissionsAsync();
  return granted;
}

async function takePhoto() {
  const result = await launchCameraAsync({ mediaTypes: ['images'] });
  return importAssets(result, () => DEFAULT_PHOTO_NAME);
}

/** The system's photo picker needs no permission. */
async function pickPhotos({ maxCount }) {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return importAssets(result, (asset) => asset.fileName ?? DEFAULT_PHOTO_NAME);
}

/** The system's file picker has no selection limit, so the result can exceed `maxCount`. */
async function pickFiles({ maxCount }) {
  const result = await getDocumentAsync({
    type: UPLOAD_CONTENT_TYPES,
    multiple: maxCount > 1,
    copyToCacheDirectory: true,
  });
  return importAssets(result, (asset) => asset.name);
}

/** Returns the photos of a picker during which Android destroyed the app's activity. */
async function recoverPhotos() {
  return importAssets(await getPendingResultAsync(), () => DEFAULT_PHOTO_NAME);
}

/**
 * Each picker resolves to `{ uri, name, contentType, byteCount }[]`, empty after a cancellation.
 * The files are in the attachment directory, and the caller deletes them.
 */
export const mediaPicker = { requestCameraAccess, takePhoto, pickPhotos, pickFiles, recoverPhotos };
