import sharp from 'sharp';
import { ContentTooLargeError } from '../../errors.js';
import { JPEG_CONTENT_TYPE, PNG_CONTENT_TYPE } from './contentTypes.js';
import { runFileTask } from './fileWorker.js';

const MAX_PIXEL_COUNT = 120_000_000;
const MAX_IMAGE_EDGE_PIXELS = 2000;
const THUMBNAIL_EDGE_PIXELS = 480;
const HEIC_WORKER_URL = new URL('./heic.worker.js', import.meta.url);
const FORMATS_BY_CONTENT_TYPE = { [JPEG_CONTENT_TYPE]: 'jpeg', [PNG_CONTENT_TYPE]: 'png' };

// Each upload is decoded once, so libvips's cache would only retain memory and file descriptors.
sharp.cache(false);

function buildResizeOptions(edgePixels) {
  return { width: edgePixels, height: edgePixels, fit: 'inside', withoutEnlargement: true };
}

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

/** sharp converts to sRGB and writes no metadata, which removes the location. */
function encodeImage(input, { contentType, edgePixels }) {
  // The default, "warning", refuses the slightly malformed JPEGs that some cameras write.
  return sharp(input, { failOn: 'error' })
    .autoOrient()
    .resize(buildResizeOptions(edgePixels))
    .toFormat(FORMATS_BY_CONTENT_TYPE[contentType])
    .toBuffer({ resolveWithObject: true });
}

async function encodeVariants(input, contentType) {
  const image = await encodeImage(input, { contentType, edgePixels: MAX_IMAGE_EDGE_PIXELS });
  const thumbnail = await encodeImage(image.data, {
    contentType,
    edgePixels: THUMBNAIL_EDGE_PIXELS,
  });
  const { width, height } = image.info;
  return { contentType, content: image.data, thumbnail: thumbnail.data, width, height };
}

export async function prepareJpeg(path) {
  await readValidHeader(path);
  return encodeVariants(path, JPEG_CONTENT_TYPE);
}

export async function preparePng(path) {
  await readValidHeader(path);
  return encodeVariants(path, PNG_CONTENT_TYPE);
}

/** Prebuilt sharp reads a HEIC header but has no HEVC decoder. */
export async function prepareHeic(path) {
  const header = await readValidHeader(path);
  const png = await runFileTask(HEIC_WORKER_URL, {
    path,
    iccProfile: header.icc,
    resizeOptions: buildResizeOptions(MAX_IMAGE_EDGE_PIXELS),
  });
  return encodeVariants(png, JPEG_CONTENT_TYPE);
}
