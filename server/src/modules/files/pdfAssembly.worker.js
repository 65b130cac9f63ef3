import { PageSizes, PDFDocument, PDFName, PDFObjectCopier, PDFPage } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { JPEG_CONTENT_TYPE, PDF_CONTENT_TYPE } from './contentTypes.js';
import { loadPdf } from './loadPdf.js';

const [, A4_LONG_EDGE_POINTS] = PageSizes.A4;
const JPEG_QUALITY_PERCENT = 90;
const FORM_APPEARANCE_KEYS = ['NeedAppearances', 'DA', 'DR'].map((name) => PDFName.of(name));

function copyForm(pdf, { sourceForm, copier }) {
  const form = pdf.catalog.getOrCreateAcroForm();
  for (const [, fieldReference] of sourceForm.getFields()) {
    form.addField(copier.copy(fieldReference));
  }
  for (const [key, value] of sourceForm.dict.entries()) {
    if (FORM_APPEARANCE_KEYS.includes(key)) form.dict.set(key, copier.copy(value));
  }
}

/** `pdf.copyPages` would leave out the form, and viewers would then show its fields empty. */
async function addPdfPages(pdf, content) {
  const source = await loadPdf(content);
  const copier = PDFObjectCopier.for(source.context, pdf.context);
  for (const page of source.getPages()) {
    const pageNode = copier.copy(page.node);
    pdf.addPage(PDFPage.of(pageNode, pdf.context.register(pageNode), pdf));
  }

  const sourceForm = source.catalog.getAcroForm();
  if (sourceForm) copyForm(pdf, { sourceForm, copier });
}

/** pdf-lib embeds a JPEG as it is, but decodes and compresses a PNG slowly, in JavaScript. */
function convertToJpeg({ contentType, content }) {
  if (contentType === JPEG_CONTENT_TYPE) return content;
  return sharp(content)
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY_PERCENT })
    .toBuffer();
}

async function addImagePage(pdf, file) {
  const image = await pdf.embedJpg(await convertToJpeg(file));
  const { width, height } = image.scaleToFit(A4_LONG_EDGE_POINTS, A4_LONG_EDGE_POINTS);
  pdf.addPage([width, height]).drawImage(image, { width, height });
}

export default async function assemblePdf({ original, files }) {
  // Adding to the original, rather than copying its pages, keeps its metadata and its bookmarks.
  const pdf = await (original ? loadPdf(original) : PDFDocument.create({ updateMetadata: false }));
  for (const file of files) {
    if (file.contentType === PDF_CONTENT_TYPE) await addPdfPages(pdf, file.content);
    else await addImagePage(pdf, file);
  }

  // Form fields keep the appearance that their author gave them.
  const content = await pdf.save({ updateFieldAppearances: false, objectsPerTick: Infinity });
  return { content, pageCount: pdf.getPageCount() };
}
