import sharp from 'sharp';
import { ValidationError } from '../../errors.js';
import { IMAGE_CONTENT_TYPES } from '../files/contentTypes.js';
import { readFileContent } from '../files/fileContent.js';
import { attachFiles } from '../files/files.service.js';

const SIGNATURE_EDGE_PIXELS = 800;
const MIN_INK_CONTRAST_LEVELS = 64;
const MIN_INK_PIXEL_COUNT = 60;

/** Returns a sharp pipeline of the signature on a white background. */
async function openSignatureImage(dependencies, imageKey) {
  return sharp(await readFileContent(dependencies, { fileKey: imageKey }))
    .flatten({ background: 'white' })
    .resize(SIGNATURE_EDGE_PIXELS, SIGNATURE_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    });
}

// Ink is measured against the lightest pixel, so that an image of any one color has none.
function countInkPixels(grayLevels) {
  const backgroundLevel = grayLevels.reduce((maxLevel, level) => Math.max(maxLevel, level));
  return grayLevels.filter((level) => backgroundLevel - level >= MIN_INK_CONTRAST_LEVELS).length;
}

export async function attachSignatureImage(dependencies, { uploader, imageKey }) {
  const field = 'imageKey';
  await attachFiles(dependencies.db, {
    uploader,
    fileKeys: [imageKey],
    contentTypes: IMAGE_CONTENT_TYPES,
    field,
  });

  const image = await openSignatureImage(dependencies, imageKey);
  if (countInkPixels(await image.grayscale().raw().toBuffer()) < MIN_INK_PIXEL_COUNT) {
    throw new ValidationError([{ field, message: 'image is blank' }], 'signature_blank');
  }
}

export async function readPrintableSignature(dependencies, { imageKey }) {
  const image = await openSignatureImage(dependencies, imageKey);
  return image.png().toBuffer();
}
