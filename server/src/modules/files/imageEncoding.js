import sharp from 'sharp';
import { JPEG_CONTENT_TYPE, PNG_CONTENT_TYPE } from './contentTypes.js';

export const MAX_IMAGE_EDGE_PIXELS = 2000;
const THUMBNAIL_EDGE_PIXELS = 480;
const FORMATS_BY_CONTENT_TYPE = { [JPEG_CONTENT_TYPE]: 'jpeg', [PNG_CONTENT_TYPE]: 'png' };

// Each upload is decoded once, so libvips's cache would only retain memory and file descriptors.
sharp.cache(false);

function buildResizeOptions(edgePixels) {
  return { width: edgePixels, height: edgePixels, fit: 'inside', withoutEnlargement: true };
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

export async function encodeVariants(input, contentType) {
  const image = await encodeImage(input, { contentType, edgePixels: MAX_IMAGE_EDGE_PIXELS });
  const thumbnail = await encodeImage(image.data, {
    contentType,
    edgePixels: THUMBNAIL_EDGE_PIXELS,
  });
  const { width, height } = image.info;
  return { contentType, content: image.data, thumbnail: thumbnail.data, width, height };
}
