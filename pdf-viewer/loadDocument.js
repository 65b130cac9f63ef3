import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker runs it on this thread, so the page needs no second file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import dingbatsFont from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbolFont from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';

// System fonts replace the other standard fonts. These two draw bullets and ticked boxes.
const STANDARD_FONTS = { 'FoxitDingbats.pfb': dingbatsFont, 'FoxitSymbol.pfb': symbolFont };

class EmbeddedFontFactory {
  async fetch({ filename }) {
    if (!STANDARD_FONTS[filename]) throw new Error(`standard font ${filename} is not embedded`);
    return STANDARD_FONTS[filename];
  }
}

export function loadDocument(binaryString) {
  return getDocument({
    data: binaryString,
    isEvalSupported: false,
    StandardFontDataFactory: EmbeddedFontFactory,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}
