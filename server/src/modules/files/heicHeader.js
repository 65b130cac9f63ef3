import {
  callOrThrow,
  libheif,
  listOutputPointers,
  OUTPUT_POINTER,
  OUTPUT_WORD_COUNT,
  readOutputWords,
} from './libheifCalls.js';

const MAX_COLOR_SAMPLES_PER_PIXEL = 3;
const COLOR_SAMPLES_PER_PIXEL_BY_CHROMA = {
  [libheif.heif_chroma_monochrome.value]: 1,
  [libheif.heif_chroma_420.value]: 1.5,
  [libheif.heif_chroma_422.value]: 2,
};
const BITS_PER_BYTE = 8;
const MIRROR_DIRECTIONS = ['vertical', 'horizontal'];
const CROP_MARGIN_COUNT = 4;

/** Returns the sizes before any transform. An image that is not a grid has one tile. */
export function readTiling({ handle }) {
  const shouldApplyTransforms = false;
  callOrThrow('heif_image_handle_get_image_tiling', [
    handle,
    shouldApplyTransforms,
    OUTPUT_POINTER,
  ]);

  // The first field of a `heif_image_tiling` is its version.
  const [, columnCount, rowCount, tileWidth, tileHeight, width, height] = readOutputWords();
  return { columnCount, rowCount, tileWidth, tileHeight, width, height };
}

function readChroma(handle) {
  const [colorspacePointer, chromaPointer] = listOutputPointers(2);
  callOrThrow('heif_image_handle_get_preferred_decoding_colorspace', [
    handle,
    colorspacePointer,
    chromaPointer,
  ]);
  const [, chroma] = readOutputWords();
  return chroma;
}

/** Returns the size of a pixel before its conversion to RGBA. */
export function readBytesPerPixel({ handle }) {
  const colorSampleCount =
    COLOR_SAMPLES_PER_PIXEL_BY_CHROMA[readChroma(handle)] ?? MAX_COLOR_SAMPLES_PER_PIXEL;
  const alphaSampleCount = libheif._heif_image_handle_has_alpha_channel(handle) ? 1 : 0;
  const sampleBits = libheif._heif_image_handle_get_luma_bits_per_pixel(handle);
  const sampleBytes = sampleBits > BITS_PER_BYTE ? 2 : 1;
  return (colorSampleCount + alphaSampleCount) * sampleBytes;
}

function readRotation({ context, itemId }, { propertyId }) {
  const counterclockwiseDegrees = libheif._heif_item_get_property_transform_rotation_ccw(
    context,
    itemId,
    propertyId,
  );
  return { type: 'rotation', counterclockwiseDegrees };
}

function readMirror({ context, itemId }, { propertyId }) {
  const index = libheif._heif_item_get_property_transform_mirror(context, itemId, propertyId);
  return { type: 'mirror', direction: MIRROR_DIRECTIONS[index] };
}

/** `size` is that of the image after the transforms that precede the crop. */
function readCrop({ context, itemId }, { propertyId, size }) {
  libheif._heif_item_get_property_transform_crop_borders(
    context,
    itemId,
    propertyId,
    size.width,
    size.height,
    ...listOutputPointers(CROP_MARGIN_COUNT),
  );
  return { type: 'crop', margins: readOutputWords(CROP_MARGIN_COUNT) };
}

const TRANSFORM_READERS_BY_BOX_TYPE = {
  [libheif.fourcc('irot')]: readRotation,
  [libheif.fourcc('imir')]: readMirror,
  [libheif.fourcc('clap')]: readCrop,
};

function listTransformPropertyIds({ context, itemId }) {
  const propertyCount = libheif._heif_item_get_transformation_properties(
    context,
    itemId,
    OUTPUT_POINTER,
    OUTPUT_WORD_COUNT,
  );
  return readOutputWords(propertyCount);
}

function isQuarterTurn(transform) {
  return transform.type === 'rotation' && transform.counterclockwiseDegrees % 180 !== 0;
}

/** Returns the transforms in their order. A crop's `margins` are left, top, right and bottom. */
export function readTransforms(image) {
  const { width, height } = readTiling(image);
  let size = { width, height };
  const transforms = [];

  for (const propertyId of listTransformPropertyIds(image)) {
    const boxType = libheif._heif_item_get_property_type(image.context, image.itemId, propertyId);
    const readTransform = TRANSFORM_READERS_BY_BOX_TYPE[boxType];
    if (!readTransform) continue;

    const transform = readTransform(image, { propertyId, size });
    transforms.push(transform);
    if (isQuarterTurn(transform)) size = { width: size.height, height: size.width };
  }
  return transforms;
}
