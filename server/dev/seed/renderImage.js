import path from 'node:path';
import sharp from 'sharp';

/** Rasterizes `images/<name>.svg` into the `{ name, content }` of an upload. */
export async function renderImage(name, format = 'jpeg') {
  const svgPath = path.join(import.meta.dirname, 'images', `${name}.svg`);
  return { name: `${name}.${format}`, content: await sharp(svgPath).toFormat(format).toBuffer() };
}
