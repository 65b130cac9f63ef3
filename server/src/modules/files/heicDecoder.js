import { range } from 'es-toolkit';
import libheif from 'libheif-js/wasm-bundle.js';

// libheif-js's classes decode whole images only, so this module calls the C API that it exports.
// Each value is a 32-bit word, and results are written to these two buffers.
const WORD_BYTES = 4;
const ERROR_WORD_COUNT = 3;
const RESULT_WORD_COUNT = 32;
const ERROR_POINTER = libheif._malloc(ERROR_WORD_COUNT * WORD_BYTES);
const RESULT_POINTER = libheif._malloc(RESULT_WORD_COUNT * WORD_BYTES);
const MIRROR_DIRECTIONS = ['vertical', 'horizontal'];
const RGBA_CHANNEL_COUNT = 4;
const MAX_COLOR_SAMPLES_PER_PIXEL = 3;
const COLOR_SAMPLES_PER_PIXEL_BY_CHROMA = {
  [libheif.heif_chroma_monochrome.value]: 1,
  [libheif.heif_chroma_420.value]: 1.5,
  [libheif.heif_chroma_422.value]: 2,
};

// libheif 1.23 gives wrong tile offsets for a rotated or cropped grid, so tiles are read as stored.
const DECODING_OPTIONS = libheif._heif_decoding_options_alloc();
const IGNORE_TRANSFORMATIONS_OFFSET_BYTES = 1;
libheif.HEAPU8[DECODING_OPTIONS + IGNORE_TRANSFORMATIONS_OFFSET_BYTES] = 1;

function readWords(pointer, wordCount) {
  const index = pointer / WORD_BYTES;
  return [...libheif.HEAPU32.subarray(index, index + wordCount)];
}

/** Calls a function that returns a `heif_error`, and returns the words at RESULT_POINTER. */
function callLibheif(name, ...parameters) {
  libheif[`_${name}`](ERROR_POINTER, ...parameters);
  const [code, subcode] = readWords(ERROR_POINTER, ERROR_WORD_COUNT);
  if (code !== 0) throw new Error(`${name} failed with code ${code} and subcode ${subcode}`);
  return readWords(RESULT_POINTER, RESULT_WORD_COUNT);
}

/** Calls `processImage(image)` with the primary image of `content`, then frees its memory. */
export async function openHeicImage(content, processImage) {
  const contentPointer = libheif._malloc(content.length);
  const context = libheif._heif_context_alloc();
  let handle;
  try {
    libheif.HEAPU8.set(content, contentPointer);
    callLibheif(
      'heif_context_read_from_memory_without_copy',
      context,
      contentPointer,
      content.length,
      null,
    );
    [handle] = callLibheif('heif_context_get_primary_image_handle', context, RESULT_POINTER);
    return await processImage({ context, handle });
  } finally {
    if (handle) libheif._heif_image_handle_release(handle);
    libheif._heif_context_free(context);
    libheif._free(contentPointer);
  }
}

/** Returns the sizes before any transform. An image that is not a grid has one tile. */
export function readTiling({ handle }) {
  const tiling = callLibheif('heif_image_handle_get_image_tiling', handle, false, RESULT_POINTER);
  const [, columnCount, rowCount, tileWidth, tileHeight, width, height] = tiling;
  return { columnCount, rowCount, tileWidth, tileHeight, width, height };
}

/** Returns the size of a pixel before its conversion to RGBA. */
export function readBytesPerPixel({ handle }) {
  const [, chroma] = callLibheif(
    'heif_image_handle_get_preferred_decoding_colorspace',
    handle,
    RESULT_POINTER,
    RESULT_POINTER + WORD_BYTES,
  );
  const colorSampleCount = COLOR_SAMPLES_PER_PIXEL_BY_CHROMA[chroma] ?? MAX_COLOR_SAMPLES_PER_PIXEL;
  const alphaSampleCount = libheif._heif_image_handle_has_alpha_channel(handle) ? 1 : 0;
  const sampleBytes = libheif._heif_image_handle_get_luma_bits_per_pixel(handle) > 8 ? 2 : 1;
  return (colorSampleCount + alphaSampleCount) * sampleBytes;
}

function readCropMargins(property, { width, height }) {
  const pointers = range(4).map((index) => RESULT_POINTER + index * WORD_BYTES);
  libheif._heif_item_get_property_transform_crop_borders(...property, width, height, ...pointers);
  return readWords(RESULT_POINTER, pointers.length);
}

/** Returns the transforms in their order. A crop's `margins` are left, top, right and bottom. */
export function readTransforms(image) {
  const item = [image.context, libheif._heif_image_handle_get_item_id(image.handle)];
  const propertyCount = libheif._heif_item_get_transformation_properties(
    ...item,
    RESULT_POINTER,
    RESULT_WORD_COUNT,
  );
  const propertyIds = readWords(RESULT_POINTER, propertyCount);

  const transforms = [];
  let { width, height } = readTiling(image);
  for (const propertyId of propertyIds) {
    const property = [...item, propertyId];
    const boxType = libheif._heif_item_get_property_type(...property);
    if (boxType === libheif.fourcc('irot')) {
      const counterclockwiseDegrees = libheif._heif_item_get_property_transform_rotation_ccw(
        ...property,
      );
      transforms.push({ type: 'rotation', counterclockwiseDegrees });
      if (counterclockwiseDegrees % 180 !== 0) [width, height] = [height, width];
    } else if (boxType === libheif.fourcc('imir')) {
      const directionIndex = libheif._heif_item_get_property_transform_mirror(...property);
      transforms.push({ type: 'mirror', direction: MIRROR_DIRECTIONS[directionIndex] });
    } else if (boxType === libheif.fourcc('clap')) {
      transforms.push({ type: 'crop', margins: readCropMargins(property, { width, height }) });
    }
  }
  return transforms;
}

/**
 * Calls `processTile(pixels, raw)` with sharp's raw input, then frees the pixels.
 * `raw.width` includes the padding at the end of each row.
 */
export async function decodeTile({ handle }, { columnIndex, rowIndex }, processTile) {
  const [tile] = callLibheif(
    'heif_image_handle_decode_image_tile',
    handle,
    RESULT_POINTER,
    libheif.heif_colorspace_RGB.value,
    libheif.heif_chroma_interleaved_RGBA.value,
    DECODING_OPTIONS,
    columnIndex,
    rowIndex,
  );
  try {
    const channel = libheif.heif_channel_interleaved.value;
    const pointer = libheif._heif_image_get_plane_readonly2(tile, channel, RESULT_POINTER);
    const [rowBytes] = readWords(RESULT_POINTER, 1);
    const height = libheif._heif_image_get_height(tile, channel);
    return await processTile(libheif.HEAPU8.subarray(pointer, pointer + rowBytes * height), {
      width: rowBytes / RGBA_CHANNEL_COUNT,
      height,
      channels: RGBA_CHANNEL_COUNT,
      premultiplied: Boolean(libheif._heif_image_handle_is_premultiplied_alpha(handle)),
    });
  } finally {
    libheif._heif_image_release(tile);
  }
}
