import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createTenant } from '../support/accounts.js';
import { sendUpload } from '../support/files.js';
import {
  buildCropBox,
  buildHeicGrid,
  buildMirrorBox,
  buildRotationBox,
} from '../support/heicGrid.js';
import { matchColor, readPixel, uploadAndDownload } from '../support/images.js';

const RED = matchColor([255, 0, 0]);
const GREEN = matchColor([0, 255, 0]);
const GRAY = matchColor([128, 128, 128]);

/**
 * sharp cannot encode HEVC, so this fixture is a file, written with pillow-heif. It has 128×64
 * pixels of sRGB (220, 40, 40) expressed in Display P3, and a rotation of 90°.
 */
function readHeicFixture() {
  return readFile(new URL('./rotated-display-p3.heic', import.meta.url));
}

/** Overwrites the size in the `ispe` box, whose type is followed by flags, width and height. */
function setHeicSize(content, { width, height }) {
  const typeOffset = content.indexOf('ispe');
  content.writeUInt32BE(width, typeOffset + 8);
  content.writeUInt32BE(height, typeOffset + 12);
}

function uploadTransformedGrid(transformBoxes) {
  return uploadAndDownload(buildHeicGrid({ width: 1100, height: 700, transformBoxes }));
}

describe('HEIC uploads', () => {
  it('stores an upright JPEG', async () => {
    const image = await uploadAndDownload(await readHeicFixture());

    expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 128 });
  });

  it('replaces the extension', async () => {
    const response = await sendUpload(await createTenant(), await readHeicFixture(), 'IMG_1.HEIC');

    expect(response.body).toMatchObject({ name: 'IMG_1.jpg', contentType: 'image/jpeg' });
  });

  it('converts Display P3 to sRGB', async () => {
    const image = await uploadAndDownload(await readHeicFixture());

    expect(await readPixel(image, [0, 0])).toEqual(matchColor([220, 40, 40]));
  });

  it('blends transparency with white', async () => {
    // Written with heif-enc, from (200, 90, 30) at half opacity.
    const content = await readFile(new URL('./translucent.heic', import.meta.url));

    const image = await uploadAndDownload(content);

    expect(await readPixel(image, [0, 0])).toEqual(matchColor([227, 172, 142]));
  });

  it('refuses a single tile of 48 megapixels from the header alone', async () => {
    const content = await readHeicFixture();
    setHeicSize(content, { width: 8064, height: 6048 });

    const response = await sendUpload(await createTenant(), content);

    expect(response.body).toMatchObject({ status: 413, code: 'image_too_large' });
  });

  it('refuses over 120 megapixels from the header alone', async () => {
    const content = await readHeicFixture();
    setHeicSize(content, { width: 16_320, height: 12_240 });

    const response = await sendUpload(await createTenant(), content);

    expect(response.body).toMatchObject({ status: 413, code: 'image_too_large' });
  });

  it('refuses corrupt pixel data', async () => {
    const content = await readHeicFixture();
    content.fill(0, content.indexOf('mdat') + 'mdat'.length);

    const response = await sendUpload(await createTenant(), content);

    expect(response.body).toMatchObject({ status: 415, code: 'file_unreadable' });
  });
});

describe('HEIC grids', () => {
  it('reduces a photo of 48 megapixels to 2000 pixels', async () => {
    const image = await uploadAndDownload(buildHeicGrid({ width: 8064, height: 6048 }));

    expect(await image.metadata()).toMatchObject({ width: 2000, height: 1500 });
    expect(await readPixel(image, [30, 30])).toEqual(RED);
    expect(await readPixel(image, [95, 30])).toEqual(GREEN);
    expect(await readPixel(image, [160, 30])).toEqual(GRAY);
  });

  it('leaves no seam between reduced tiles', async () => {
    const image = await uploadAndDownload(buildHeicGrid({ width: 3001, height: 1537 }));

    const grayRegion = { left: 400, top: 0, width: 1600, height: 1024 };
    const samples = await image.extract(grayRegion).raw().toBuffer();

    expect(new Set(samples)).toEqual(new Set([128]));
  });

  // Before any transform, (100, 100) is red and (400, 100) is green.
  it.each([
    [0, [100, 100], [400, 100]],
    [90, [100, 1000], [100, 700]],
    [180, [1000, 600], [700, 600]],
    [270, [600, 100], [600, 400]],
  ])('rotates by %i° counterclockwise', async (degrees, redPoint, greenPoint) => {
    const image = await uploadTransformedGrid([buildRotationBox(degrees)]);

    expect(await readPixel(image, redPoint)).toEqual(RED);
    expect(await readPixel(image, greenPoint)).toEqual(GREEN);
  });

  it.each([
    ['horizontal', 0, [1000, 100], [700, 100]],
    ['vertical', 0, [100, 600], [400, 600]],
    ['horizontal', 90, [600, 1000], [600, 700]],
    ['vertical', 90, [100, 100], [100, 400]],
  ])(
    'applies a %s mirror after a rotation of %i°',
    async (direction, degrees, redPoint, greenPoint) => {
      const image = await uploadTransformedGrid([
        buildRotationBox(degrees),
        buildMirrorBox(direction),
      ]);

      expect(await readPixel(image, redPoint)).toEqual(RED);
      expect(await readPixel(image, greenPoint)).toEqual(GREEN);
    },
  );

  // Both keep the 600×400 stored pixels that start at (200, 100).
  it.each([
    [
      'before',
      [buildCropBox({ width: 600, height: 400, offsetX: -50, offsetY: -50 }), buildRotationBox(90)],
    ],
    [
      'after',
      [buildRotationBox(90), buildCropBox({ width: 400, height: 600, offsetX: -50, offsetY: 50 })],
    ],
  ])('crops %s a rotation', async (_, transformBoxes) => {
    const image = await uploadTransformedGrid(transformBoxes);

    expect(await image.metadata()).toMatchObject({ width: 400, height: 600 });
    expect(await readPixel(image, [130, 570])).toEqual(RED);
    expect(await readPixel(image, [130, 520])).toEqual(GREEN);
    expect(await readPixel(image, [130, 260])).toEqual(GRAY);
  });
});
