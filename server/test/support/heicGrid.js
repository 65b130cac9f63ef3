import { readFileSync } from 'node:fs';
import { range } from 'es-toolkit';

// sharp cannot encode HEVC, so the two tiles are files, written with `heif-enc -q 70`.
const COLOR_TILE = readFileSync(new URL('../files/color-tile.heic', import.meta.url));
const GRAY_TILE = readFileSync(new URL('../files/gray-tile.heic', import.meta.url));
const TILE_EDGE_PIXELS = 512;
const BOX_HEADER_BYTES = 8;
const GRID_ITEM_ID = 1;
const ESSENTIAL_PROPERTY_FLAG = 0x80;

function encodeIntegers(byteLength, values) {
  const bytes = Buffer.alloc(byteLength * values.length);
  values.forEach((value, index) => bytes.writeIntBE(value, index * byteLength, byteLength));
  return bytes;
}

const encodeInt16 = (...values) => encodeIntegers(2, values);
const encodeInt32 = (...values) => encodeIntegers(4, values);

function buildBox(type, ...fields) {
  const payload = Buffer.concat(fields.map((field) => Buffer.from(field)));
  const size = encodeInt32(BOX_HEADER_BYTES + payload.length);
  return Buffer.concat([size, Buffer.from(type), payload]);
}

function buildFullBox(type, version, ...fields) {
  return buildBox(type, [version, 0, 0, 0], ...fields);
}

function readBoxPayload(content, type) {
  const offset = content.indexOf(type) - 4;
  return content.subarray(offset + BOX_HEADER_BYTES, offset + content.readUInt32BE(offset));
}

/** Appends a box that decoders skip, so that the file has `byteCount` bytes. */
export function padHeic(content, byteCount) {
  const padding = Buffer.alloc(byteCount - content.length - BOX_HEADER_BYTES);
  return Buffer.concat([content, buildBox('free', padding)]);
}

export function buildRotationBox(counterclockwiseDegrees) {
  return buildBox('irot', [counterclockwiseDegrees / 90]);
}

export function buildMirrorBox(direction) {
  return buildBox('imir', [direction === 'horizontal' ? 1 : 0]);
}

/** The offsets move the center of the crop from the center of the image. */
export function buildCropBox({ width, height, offsetX, offsetY }) {
  return buildBox('clap', encodeInt32(width, 1, height, 1, offsetX, 1, offsetY, 1));
}

function buildPropertiesBox({ width, height, transformBoxes, tileIds }) {
  const properties = [
    buildBox('hvcC', readBoxPayload(COLOR_TILE, 'hvcC')),
    buildFullBox('ispe', 0, encodeInt32(TILE_EDGE_PIXELS, TILE_EDGE_PIXELS)),
    buildFullBox('ispe', 0, encodeInt32(width, height)),
    ...transformBoxes,
  ];
  const indexes = properties.map((_, index) => ESSENTIAL_PROPERTY_FLAG + index + 1);
  const associations = [GRID_ITEM_ID, ...tileIds].map((id) => {
    const itemIndexes = id === GRID_ITEM_ID ? indexes.slice(2) : indexes.slice(0, 2);
    return [...encodeInt16(id), itemIndexes.length, ...itemIndexes];
  });
  return buildBox(
    'iprp',
    buildBox('ipco', ...properties),
    buildFullBox('ipma', 0, encodeInt32(associations.length), ...associations),
  );
}

function buildLocationsBox(items, dataOffset) {
  const locations = [];
  let offset = dataOffset;
  for (const { id, data } of items) {
    locations.push(encodeInt16(id, 0, 1), encodeInt32(offset, data.length));
    offset += data.length;
  }
  // 0x44 declares offsets and lengths of 4 bytes.
  return buildFullBox('iloc', 0, [0x44, 0], encodeInt16(items.length), ...locations);
}

function buildMetaBox(grid, dataOffset) {
  const { items, tileIds } = grid;
  const entries = items.map(({ id, type }) =>
    buildFullBox('infe', 2, encodeInt16(id, 0), type, [0]),
  );
  return buildFullBox(
    'meta',
    0,
    buildFullBox('hdlr', 0, encodeInt32(0), 'pict', encodeInt32(0, 0, 0), [0]),
    buildFullBox('pitm', 0, encodeInt16(GRID_ITEM_ID)),
    buildFullBox('iinf', 0, encodeInt16(entries.length), ...entries),
    buildFullBox(
      'iref',
      0,
      buildBox('dimg', encodeInt16(GRID_ITEM_ID, tileIds.length, ...tileIds)),
    ),
    buildPropertiesBox(grid),
    buildLocationsBox(items, dataOffset),
  );
}

/**
 * Builds a HEIC as a phone does, as a grid of tiles. The first tile has a red top left quarter,
 * a green top right quarter and a blue bottom half. The others are gray.
 */
export function buildHeicGrid({ width, height, transformBoxes = [] }) {
  const columnCount = Math.ceil(width / TILE_EDGE_PIXELS);
  const rowCount = Math.ceil(height / TILE_EDGE_PIXELS);
  const tileIds = range(columnCount * rowCount).map((index) => GRID_ITEM_ID + 1 + index);
  const gridData = [0, 0, rowCount - 1, columnCount - 1, ...encodeInt16(width, height)];
  const items = [
    { id: GRID_ITEM_ID, type: 'grid', data: gridData },
    ...tileIds.map((id, index) => ({
      id,
      type: 'hvc1',
      data: readBoxPayload(index === 0 ? COLOR_TILE : GRAY_TILE, 'mdat'),
    })),
  ];

  const grid = { width, height, transformBoxes, items, tileIds };
  const typeBox = buildBox('ftyp', 'heic', encodeInt32(0), 'mif1', 'heic');
  // The meta box holds the data's offset, which depends on the size of that box.
  const dataOffset = typeBox.length + buildMetaBox(grid, 0).length + BOX_HEADER_BYTES;
  const dataBox = buildBox('mdat', ...items.map((item) => item.data));
  return Buffer.concat([typeBox, buildMetaBox(grid, dataOffset), dataBox]);
}
