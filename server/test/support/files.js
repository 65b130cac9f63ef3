import { readdir } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { updateLandlord } from './accounts.js';
import { anonymousApi, getBody } from './client.js';
import { server } from './testServer.js';

export function buildImage({ width = 640, height = 480, format = 'jpeg' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#3B82F6' } })
    .toFormat(format)
    .toBuffer();
}

/** Page n reads "<text> n". `passwords` is `{ ownerPassword, userPassword? }`. */
export async function buildPdf({ pageCount = 1, text = 'Page', passwords } = {}) {
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pdf.addPage().drawText(`${text} ${pageNumber}`, { x: 72, y: 720 });
  }
  if (passwords) pdf.encrypt(passwords);
  return Buffer.from(await pdf.save());
}

async function uploadTo(path, api, { content, name = 'photo.jpg' } = {}) {
  const fileContent = content ?? (await buildImage());
  const response = await api.post(path).attach('file', fileContent, name).expect(201);
  return response.body;
}

/** Uploads `{ content, name }`, a JPEG by default, and returns the API's File. */
export function uploadUserFile(user, file) {
  return uploadTo('/files', user.api, file);
}

/** Returns the keys of `photoCount` new uploads. */
export async function uploadPhotos(user, photoCount) {
  const photos = await Promise.all(range(photoCount).map(() => uploadUserFile(user)));
  return photos.map((photo) => photo.fileKey);
}

export function uploadLandlordFile(landlord, file) {
  return uploadTo('/admin/files', landlord.api, file);
}

/** Returns the response to an upload, whatever its status. */
export function sendUpload(user, content, name = 'photo.jpg') {
  return user.api.post('/files').attach('file', content, name);
}

export function requestUrl(url) {
  return anonymousApi.get(url.replace(server.url, ''));
}

export async function downloadFile(user, fileKey) {
  const { url } = await getBody(user.api, `/files/${fileKey}/url`);
  const response = await requestUrl(url).expect(200);
  return response.body;
}

/** Returns the text of each page. */
export async function readPdfPages(content) {
  const { text } = await extractText(new Uint8Array(content));
  return text;
}

export async function downloadPdfPages(user, fileKey) {
  return readPdfPages(await downloadFile(user, fileKey));
}

/** Returns the text of all pages as one line. */
export async function downloadPdfText(user, fileKey) {
  const pages = await downloadPdfPages(user, fileKey);
  return pages.join(' ').replace(/\s+/g, ' ');
}

/** `pageNumber` starts at 1. */
export async function countPdfImages(content, { pageNumber }) {
  const pdf = await PDFDocument.load(content);
  const { XObject: images } = pdf.getPage(pageNumber - 1).node.normalizedEntries();
  return images.keys().length;
}

export async function isFileStored(fileKey) {
  // A missing key would match no object, and so pass for a deleted file.
  if (!fileKey) throw new Error(`fileKey is ${fileKey}`);
  const objectPaths = await readdir(server.settings.STORAGE_DIRECTORY, { recursive: true });
  return objectPaths.some((objectPath) => objectPath.includes(fileKey));
}

/** Uploads an image, makes it the landlord's logo and returns the API's File. */
export async function setNewLogo({ landlord }) {
  const logo = await uploadLandlordFile(landlord);
  await updateLandlord({ landlord }, { logoFileKey: logo.fileKey });
  return logo;
}
