import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_IMAGE_EDGE_PIXELS } from '../config/uploads';

const JPEG_QUALITY = 0.85;

async function renderWithinLimit(context) {
  const image = await context.renderAsync();
  const longEdge = image.width >= image.height ? 'width' : 'height';
  if (image[longEdge] <= MAX_IMAGE_EDGE_PIXELS) return image;

  image.release();
  return context.resize({ [longEdge]: MAX_IMAGE_EDGE_PIXELS }).renderAsync();
}

/** Writes an upright copy without metadata, of at most MAX_IMAGE_EDGE_PIXELS on its long edge. */
export async function resizeImage({ uri, contentType }) {
  // JPEG would turn a PNG's transparent pixels black.
  const format = contentType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await renderWithinLimit(context);
    const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
    image.release();
    return { uri: result.uri, contentType: `image/${format}` };
  } finally {
    context.release();
  }
}
