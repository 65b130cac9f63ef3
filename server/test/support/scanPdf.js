// For the benchmarks and the app's tests. It is here because pdf-lib is a server package.
import { randomBytes } from 'node:crypto';
import { concatTransformationMatrix, drawObject, PDFDocument } from '@cantoo/pdf-lib';

// Noise does not compress, so an image weighs `edgePixels` squared bytes.
function drawNoiseImage(page, edgePixels) {
  const { context } = page.doc;
  const image = context.stream(randomBytes(edgePixels ** 2), {
    Subtype: 'Image',
    Width: edgePixels,
    Height: edgePixels,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 8,
  });
  const imageName = page.node.newXObject('Scan', context.register(image));
  page.pushOperators(concatTransformationMatrix(450, 0, 0, 600, 72, 72), drawObject(imageName));
}

/** Page n reads "<text> n" above an image of its own. */
export async function buildScanPdf({ pageCount = 1, text = 'Sheet', imageEdgePixels = 8 } = {}) {
  const pdf = await PDFDocument.create();
  const pages = Array.from({ length: pageCount }, () => pdf.addPage());
  pages.forEach((page, index) => {
    page.drawText(`${text} ${index + 1}`, { x: 72, y: 720 });
    drawNoiseImage(page, imageEdgePixels);
  });
  return Buffer.from(await pdf.save());
}
