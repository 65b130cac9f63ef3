import { ContentTooLargeError } from '../../errors.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_DECODER_MEGABYTES = 260;

const JPEG_COEFFICIENT_BYTES = 2;
// sharp reports any subsampling as 4:2:0, so the estimate assumes 4:2:2.
const JPEG_SUBSAMPLING_RATIO = 2 / 3;
// These three are fitted to the measured peaks of libvips and libheif.
const PNG_BUFFERED_ROW_COUNT = 2200;
const HEIC_CONVERSION_BYTES_PER_PIXEL = 8;
const HEIC_SAMPLE_COPY_COUNT = 2;

export function enforceDecoderLimit(decoderBytes) {
  const megabytes = Math.ceil(decoderBytes / BYTES_PER_MEGABYTE);
  if (megabytes > MAX_DECODER_MEGABYTES) {
    throw new ContentTooLargeError(
      'image_too_large',
      `image needs ${megabytes} MB to decode, over the limit of ${MAX_DECODER_MEGABYTES} MB: ` +
        'reduce its dimensions or save it as a baseline JPEG',
    );
  }
}

/** A baseline JPEG is streamed. A progressive one holds every coefficient until its last scan. */
export function estimateJpegDecoderBytes(header) {
  if (!header.isProgressive) return 0;
  const ratio = header.chromaSubsampling === '4:2:0' ? JPEG_SUBSAMPLING_RATIO : 1;
  return header.width * header.height * header.channels * ratio * JPEG_COEFFICIENT_BYTES;
}

/** Resizing buffers rows of the full width. An interlaced PNG is also decoded whole. */
export function estimatePngDecoderBytes(header) {
  const sampleBytes = header.depth === 'ushort' ? 2 : 1;
  const rowCount = PNG_BUFFERED_ROW_COUNT + (header.isProgressive ? header.height : 0);
  return header.width * header.channels * sampleBytes * rowCount;
}

export function estimateHeicDecoderBytes({ tileWidth, tileHeight }, bytesPerPixel) {
  const decoderBytesPerPixel =
    HEIC_CONVERSION_BYTES_PER_PIXEL + HEIC_SAMPLE_COPY_COUNT * bytesPerPixel;
  return tileWidth * tileHeight * decoderBytesPerPixel;
}
