import { callOrThrow, libheif, OUTPUT_POINTER, readOutputWords } from './libheifCalls.js';

const RGBA_CHANNEL_COUNT = 4;
const DEFAULT_READING_OPTIONS = null;
// The position of `ignore_transformations` in a `heif_decoding_options`.
const IGNORE_TRANSFORMATIONS_OFFSET_BYTES = 1;

// libheif 1.23 gives wrong tile offsets for a rotated or cropped grid, so tiles are read as stored.
const DECODING_OPTIONS = libheif._heif_decoding_options_alloc();
libheif.HEAPU8[DECODING_OPTIONS + IGNORE_TRANSFORMATIONS_OFFSET_BYTES] = 1;

function openPrimaryHandle(context, { contentPointer, byteCount }) {
  callOrThrow('heif_context_read_from_memory_without_copy', [
    context,
    contentPointer,
    byteCount,
    DEFAULT_READING_OPTIONS,
  ]);
  callOrThrow('heif_context_get_primary_image_handle', [context, OUTPUT_POINTER]);
  const [handle] = readOutputWords();
  return handle;
}

/** Calls `processImage(image)` with the primary image of `content`, then frees its memory. */
export async function openHeicImage(content, processImage) {
  const contentPointer = libheif._malloc(content.length);
  const context = libheif._heif_context_alloc();
  let handle;
  try {
    libheif.HEAPU8.set(content, contentPointer);
    handle = openPrimaryHandle(context, { contentPointer, byteCount: content.length });
    const itemId = libheif._heif_image_handle_get_item_id(handle);
    return await processImage({ context, handle, itemId });
  } finally {
    if (handle) libheif._heif_image_handle_release(handle);
    libheif._heif_context_free(context);
    libheif._free(contentPointer);
  }
}

function decodeRgbaTile(handle, { columnIndex, rowIndex }) {
  callOrThrow('heif_image_handle_decode_image_tile', [
    handle,
    OUTPUT_POINTER,
    libheif.heif_colorspace_RGB.value,
    libheif.heif_chroma_interleaved_RGBA.value,
    DECODING_OPTIONS,
    columnIndex,
    rowIndex,
  ]);
  const [tile] = readOutputWords();
  return tile;
}

/** `pixels` is a view of the WebAssembly memory, and is valid until `tile` is released. */
function readTilePixels(tile) {
  const channel = libheif.heif_channel_interleaved.value;
  const pixelPointer = libheif._heif_image_get_plane_readonly2(tile, channel, OUTPUT_POINTER);
  const [rowBytes] = readOutputWords();
  const height = libheif._heif_image_get_height(tile, channel);

  return {
    pixels: libheif.HEAPU8.subarray(pixelPointer, pixelPointer + rowBytes * height),
    width: rowBytes / RGBA_CHANNEL_COUNT,
    height,
  };
}

/**
 * Calls `processTile(pixels, raw)` with sharp's raw input, then frees the pixels.
 * `raw.width` includes the padding at the end of each row.
 */
export async function decodeTile({ handle }, { columnIndex, rowIndex }, processTile) {
  const tile = decodeRgbaTile(handle, { columnIndex, rowIndex });
  try {
    const { pixels, width, height } = readTilePixels(tile);
    const premultiplied = Boolean(libheif._heif_image_handle_is_premultiplied_alpha(handle));
    return await processTile(pixels, {
      width,
      height,
      channels: RGBA_CHANNEL_COUNT,
      premultiplied,
    });
  } finally {
    libheif._heif_image_release(tile);
  }
}
