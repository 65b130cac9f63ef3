import { readFile } from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { assignPngProfile } from './pngProfile.js';

const RGBA_CHANNEL_COUNT = 4;

/** heic-decode applies the file's rotation but drops `iccProfile`, Display P3 on an iPhone. */
export default async function convertHeicToPng({ path, iccProfile, resizeOptions }) {
  const { data, width, height } = await decodeHeic({ buffer: await readFile(path) });
  const png = await sharp(data, { raw: { width, height, channels: RGBA_CHANNEL_COUNT } })
    .flatten({ background: 'white' })
    .resize(resizeOptions)
    .png({ compressionLevel: 0 })
    .toBuffer();
  return iccProfile ? assignPngProfile(png, iccProfile) : png;
}
