import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTenant } from '../support/accounts.js';
import { buildImage, requestUrl, sendUpload, uploadUserFile } from '../support/files.js';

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

async function uploadAndDownload(content, urlField = 'url') {
  const file = await uploadUserFile(await createTenant(), { content });
  const response = await requestUrl(file[urlField]).expect(200);
  return sharp(response.body);
}

describe('image uploads', () => {
  it.each([
    [4000, 3000, { width: 2000, height: 1500 }],
    [640, 480, { width: 640, height: 480 }],
  ])('stores %i×%i as %o', async (width, height, expectedSize) => {
    const image = await uploadAndDownload(await buildImage({ width, height }));

    expect(await image.metadata()).toMatchObject(expectedSize);
  });

  it('makes a thumbnail of 480 pixels', async () => {
    const thumbnail = await uploadAndDownload(await buildImage(), 'thumbnailUrl');

    expect(await thumbnail.metadata()).toMatchObject({ width: 480, height: 360 });
  });

  it('applies the EXIF orientation', async () => {
    const photo = sharp(await buildImage()).withMetadata({ orientation: 6 });

    const image = await uploadAndDownload(await photo.toBuffer());

    expect(await image.metadata()).toMatchObject({ width: 480, height: 640 });
  });

  it.each(['jpeg', 'png'])('removes the location from a %s', async (format) => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '45/1 45/1 0/1' };
    const photo = sharp(await buildImage({ format })).withExif({ IFD3: gpsTags });

    const image = await uploadAndDownload(await photo.toBuffer());

    expect(await image.metadata()).not.toHaveProperty('exif');
  });

  it('keeps the transparency of a PNG', async () => {
    const logo = sharp(await buildImage({ format: 'png' })).ensureAlpha(0);

    const image = await uploadAndDownload(await logo.toBuffer());

    expect(await image.stats()).toMatchObject({ isOpaque: false });
  });

  it.each([
    [10_000, 201],
    [10_001, 413],
  ])('answers a JPEG of 12000×%i with %i', async (height, expectedStatus) => {
    const content = await buildImage({ width: 12_000, height });

    const response = await sendUpload(await createTenant(), content);

    expect(response.status).toBe(expectedStatus);
  });
});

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

    const [red, green, blue] = await image.raw().toBuffer();

    // A precision of -1 allows a difference under 5, for two lossy encodings.
    expect([red, green, blue]).toEqual([220, 40, 40].map((value) => expect.closeTo(value, -1)));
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
