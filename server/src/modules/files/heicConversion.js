import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { enforceDecoderLimit, estimateHeicDecoderBytes } from './decoderMemory.js';
import { decodeTile, openHeicImage } from './heicDecoder.js';
import { combineTransforms, computeTileSpans } from './heicGeometry.js';
import { readBytesPerPixel, readTiling, readTransforms } from './heicHeader.js';
import { assignPngProfile } from './pngProfile.js';

const RGB_CHANNEL_COUNT = 3;

function createCanvas(crop, maxEdgePixels) {
  const scale = Math.min(1, maxEdgePixels / Math.max(crop.width, crop.height));
  const width = Math.max(1, Math.round(crop.width * scale));
  const height = Math.max(1, Math.round(crop.height * scale));
  return { width, height, pixels: Buffer.alloc(width * height * RGB_CHANNEL_COUNT) };
}

function readScaledTile(image, { column, row }) {
  return decodeTile(image, { columnIndex: column.index, rowIndex: row.index }, (pixels, raw) =>
    sharp(pixels, { raw })
      .extract({
        left: column.source.start,
        top: row.source.start,
        width: column.source.size,
        height: row.source.size,
      })
      .flatten({ background: 'white' })
      .resize({ width: column.output.size, height: row.output.size, fit: 'fill' })
      .raw()
      .toBuffer(),
  );
}

function copyTile(canvas, tilePixels, { column, row }) {
  const lineBytes = column.output.size * RGB_CHANNEL_COUNT;
  for (let lineIndex = 0; lineIndex < row.output.size; lineIndex += 1) {
    const line = tilePixels.subarray(lineIndex * lineBytes, (lineIndex + 1) * lineBytes);
    const pixelIndex = (row.output.start + lineIndex) * canvas.width + column.output.start;
    line.copy(canvas.pixels, pixelIndex * RGB_CHANNEL_COUNT);
  }
}

/** Only one tile is ever in memory at its full size. */
async function drawTiles(canvas, { image, tiling, crop }) {
  const columns = computeTileSpans({
    tileCount: tiling.columnCount,
    tileSize: tiling.tileWidth,
    cropStart: crop.left,
    cropSize: crop.width,
    outputSize: canvas.width,
  });
  const rows = computeTileSpans({
    tileCount: tiling.rowCount,
    tileSize: tiling.tileHeight,
    cropStart: crop.top,
    cropSize: crop.height,
    outputSize: canvas.height,
  });
  for (const row of rows) {
    for (const column of columns) {
      copyTile(canvas, await readScaledTile(image, { column, row }), { column, row });
    }
  }
}

async function renderPng(image, maxEdgePixels) {
  const tiling = readTiling(image);
  enforceDecoderLimit(estimateHeicDecoderBytes(tiling, readBytesPerPixel(image)));

  const { crop, isMirrored, clockwiseDegrees } = combineTransforms(readTransforms(image), tiling);
  const canvas = createCanvas(crop, maxEdgePixels);
  await drawTiles(canvas, { image, tiling, crop });

  const raw = { width: canvas.width, height: canvas.height, channels: RGB_CHANNEL_COUNT };
  return sharp(canvas.pixels, { raw })
    .flop(isMirrored)
    .rotate(clockwiseDegrees)
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/** libheif does not apply `iccProfile`, which is Display P3 on an iPhone. */
export async function convertHeicToPng({ path, iccProfile, maxEdgePixels }) {
  const png = await openHeicImage(await readFile(path), (image) => renderPng(image, maxEdgePixels));
  return iccProfile ? assignPngProfile(png, iccProfile) : png;
}
