import { formatTimestamp } from '../../locales/format.js';
import { getTranslator } from '../../locales/index.js';
import { drawField, startSection } from '../../pdf/blocks.js';
import { drawLetterhead, drawPageFooters } from '../../pdf/letterhead.js';
import {
  CONTENT_WIDTH_POINTS,
  MARGIN_POINTS,
  PDF_COLORS,
  renderPdf,
  setTextStyle,
} from '../../pdf/pdfDocument.js';

const FRAME_WIDTH_POINTS = 190;
const FRAME_HEIGHT_POINTS = 84;
const FRAME_PADDING_POINTS = 8;
const SIGNER_WIDTH_POINTS = CONTENT_WIDTH_POINTS - FRAME_WIDTH_POINTS - 2 * FRAME_PADDING_POINTS;

function drawSignatureImage(pdf, image) {
  const frameX = MARGIN_POINTS + CONTENT_WIDTH_POINTS - FRAME_WIDTH_POINTS;
  const frameY = pdf.y;
  pdf
    .roundedRect(frameX, frameY, FRAME_WIDTH_POINTS, FRAME_HEIGHT_POINTS, FRAME_PADDING_POINTS)
    .stroke(PDF_COLORS.border);
  pdf.image(image, frameX + FRAME_PADDING_POINTS, frameY + FRAME_PADDING_POINTS, {
    fit: [
      FRAME_WIDTH_POINTS - 2 * FRAME_PADDING_POINTS,
      FRAME_HEIGHT_POINTS - 2 * FRAME_PADDING_POINTS,
    ],
    align: 'center',
    valign: 'center',
  });
}

function drawSignature(pdf, { t, landlord, signature }) {
  startSection(pdf, FRAME_HEIGHT_POINTS);
  drawSignatureImage(pdf, signature.image);

  // The name and these two fields are taller than the frame, so the remarks start below it.
  const width = SIGNER_WIDTH_POINTS;
  setTextStyle(pdf, 'heading').text(signature.fullName, { width }).moveDown(0.4);
  drawField(pdf, { label: t('email'), value: signature.email, width });
  drawField(pdf, {
    label: t('signedAt'),
    value: formatTimestamp(signature.signedAt, landlord),
    width,
  });
  if (signature.remarks) drawField(pdf, { label: t('remarks'), value: signature.remarks });
}

/** `document` has its file's `sha256` and `pageCount`, and each signature its `image`. */
export default function renderCertificate({ letterhead, document, signatures }) {
  const { landlord } = letterhead;
  const t = getTranslator(landlord.locale, 'documents');
  const title = t('certificateTitle');
  const metadata = {
    title,
    author: landlord.name,
    locale: landlord.locale,
    createdAt: document.updatedAt,
  };

  return renderPdf(metadata, (pdf) => {
    drawLetterhead(pdf, letterhead);
    setTextStyle(pdf, 'title').text(title);
    setTextStyle(pdf, 'body')
      .text(t('statement', { count: document.pageCount }))
      .moveDown();
    drawField(pdf, { label: t('document'), value: document.title });
    drawField(pdf, { label: t('hash'), value: document.sha256 });
    signatures.forEach((signature) => drawSignature(pdf, { t, landlord, signature }));
    drawPageFooters(pdf, `${title} · ${document.id}`);
  });
}
