import sharp from 'sharp';
import { expect } from 'vitest';
import { createTenant } from './accounts.js';
import { requestUrl, uploadUserFile } from './files.js';

/** Returns the stored image as a sharp instance. */
export async function uploadAndDownload(content, urlField = 'url') {
  const file = await uploadUserFile(await createTenant(), { content });
  const response = await requestUrl(file[urlField]).expect(200);
  return sharp(response.body);
}

export async function readPixel(image, [left, top]) {
  const pixel = await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel];
}

/** A precision of -1 allows a difference under 5, for two lossy encodings. */
export function matchColor(channels) {
  return channels.map((value) => expect.closeTo(value, -1));
}
