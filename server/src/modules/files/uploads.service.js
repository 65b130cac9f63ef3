import { readFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { UnsupportedMediaError } from '../../errors.js';
import { IMAGE_CONTENT_TYPES, PDF_CONTENT_TYPE } from './contentTypes.js';
import { storeFile } from './files.service.js';
import { presentFile } from './signedUrls.js';

const MAX_IMAGE_EDGE_PIXELS = 2000;
const THUMBNAIL_EDGE_PIXELS = 480;

function resizeImage(input, edgePixels) {
  return sharp(input)
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .toBuffer({ resolveWithObject: true });
}

async function normalizeUpload(path) {
  const contentType = (await fileTypeFromFile(path))?.mime;
  if (IMAGE_CONTENT_TYPES.includes(contentType)) {
    const { data: content, info } = await resizeImage(path, MAX_IMAGE_EDGE_PIXELS);
    const { data: thumbnail } = await resizeImage(content, THUMBNAIL_EDGE_PIXELS);
    return { contentType, content, thumbnail, width: info.width, height: info.height };
  }
  if (contentType === PDF_CONTENT_TYPE) {
    const content = await readFile(path);
    const pdf = await PDFDocument.load(content, { password: '' });
    return { contentType, content, pageCount: pdf.getPageCount() };
  }
  throw new UnsupportedMediaError('unsupported_file_type', 'file must be JPEG, PNG, HEIC or PDF');
}

export async function uploadFile(dependencies, { uploader, path, name }) {
  const normalizedFile = await normalizeUpload(path);
  const summary = await storeFile(dependencies, { ...normalizedFile, uploader, name });
  return presentFile(dependencies, summary);
}
