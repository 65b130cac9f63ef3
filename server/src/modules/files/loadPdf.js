import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

export function loadPdf(content) {
  // The empty password decrypts a PDF that only restricts editing.
  return PDFDocument.load(content, {
    password: '',
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
}
