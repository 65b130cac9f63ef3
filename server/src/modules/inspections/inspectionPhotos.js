import { uniq, zipObject } from 'es-toolkit';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { IMAGE_CONTENT_TYPES } from '../files/contentTypes.js';
import { readFileContent } from '../files/fileContent.js';
import { deleteUnreferencedFiles } from '../files/fileDeletion.js';
import { attachFiles } from '../files/files.service.js';
import { deleteInspectionPhotos, insertInspectionPhotos } from './inspections.repository.js';

const PRINTED_PHOTO_EDGE_PIXELS = 720;
const MAX_CONCURRENT_RESIZE_COUNT = 2;

export function listPhotoKeys({ rooms }) {
  return uniq(rooms.flatMap((room) => room.photoKeys));
}

/** Attaches the photos of the inspection's rooms, and deletes those that it no longer has. */
export async function saveInspectionPhotos(transaction, inspection) {
  const { id: inspectionId, landlordId } = inspection;
  const fileKeys = listPhotoKeys(inspection);
  await attachFiles(transaction, {
    uploader: { landlordId },
    fileKeys,
    contentTypes: IMAGE_CONTENT_TYPES,
    field: 'rooms.photoKeys',
  });

  const previousKeys = await deleteInspectionPhotos(transaction, { inspectionId });
  await insertInspectionPhotos(transaction, { inspectionId, fileKeys });
  await deleteUnreferencedFiles(transaction, { fileKeys: previousKeys });
}

async function readPrintablePhoto(dependencies, fileKey) {
  return sharp(await readFileContent(dependencies, { fileKey }))
    .resize(PRINTED_PHOTO_EDGE_PIXELS, PRINTED_PHOTO_EDGE_PIXELS, { fit: 'inside' })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** Returns a small JPEG for each photo key. pdfkit embeds a JPEG without decoding it. */
export async function readPrintablePhotos(dependencies, inspection) {
  const fileKeys = listPhotoKeys(inspection);
  const limitConcurrency = pLimit(MAX_CONCURRENT_RESIZE_COUNT);
  const photos = await Promise.all(
    fileKeys.map((fileKey) => limitConcurrency(readPrintablePhoto, dependencies, fileKey)),
  );
  return zipObject(fileKeys, photos);
}
