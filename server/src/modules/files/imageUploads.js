import sharp from 'sharp';
import { ContentTooLargeError } from '../../errors.js';
import { JPEG_CONTENT_TYPE, PNG_CONTENT_TYPE } from './contentTypes.js';
import {
  enforceDecoderLimit,
  estimateJpegDecoderBytes,
  estimatePngDecoderBytes,
} from './decoderMemory.js';
import { runDecoderProcess } from './decoderProcess.js';
import { encodeVariants, MAX_IMAGE_EDGE_PIXELS } from './imageEncoding.js';

const MAX_PIXEL_COUNT = 120_000_000;

/** Reads the header only, so an oversized image is refused before any pixel is decoded. */
async function readValidHeader(path) {
  const header = await sharp(path, { limitInputPixels: false, failOn: 'error' }).metadata();
  if (header.width * header.height > MAX_PIXEL_COUNT) {
    throw new ContentTooLargeError(
      'image_too_large',
      `image of ${header.width}x${header.height} exceeds ${MAX_PIXEL_COUNT} pixels`,
    );
  }
  return header;
}

function prepareImage(path, { header, contentType }) {
  // The app reduces its photos before it sends them, so most uploads start no process.
  const isReduced = Math.max(header.width, header.height) <= MAX_IMAGE_EDGE_PIXELS;
  return isReduced ? encodeVariants(path, contentType) : runDecoderProcess({ path, contentType });
}

export async function prepareJpeg(path) {
  const header = await readValidHeader(path);
  enforceDecoderLimit(estimateJpegDecoderBytes(header));
  return prepareImage(path, { header, contentType: JPEG_CONTENT_TYPE });
}

export async function preparePng(path) {
  const header = await readValidHeader(path);
  enforceDecoderLimit(estimatePngDecoderBytes(header));
  return prepareImage(path, { header, contentType: PNG_CONTENT_TYPE });
}

/** Prebuilt sharp reads a HEIC header but has no HEVC decoder. */
export async function prepareHeic(path) {
  const { icc: iccProfile } = await readValidHeader(path);
  return runDecoderProcess({ path, isHeic: true, iccProfile, contentType: JPEG_CONTENT_TYPE });
}
