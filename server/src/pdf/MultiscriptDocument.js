import { sumBy } from 'es-toolkit';
import { PDFDocument } from 'pdfkit';
import { DEFAULT_FAMILY, getFont, hasGlyphs } from './fonts.js';
import { layOutLines } from './textLines.js';
import { orderRunsVisually } from './textRuns.js';

const LEFT_SPACE_RATIOS_BY_ALIGNMENT = { left: 0, center: 0.5, right: 1 };

/**
 * pdfkit draws a text in one font, with its words from left to right. This class lays out each
 * text that the default font cannot draw. For those, it supports the options `width`, `align`,
 * `lineGap`, `baseline: 'middle'`, and `height`, which truncates with an ellipsis.
 */
export class MultiscriptDocument extends PDFDocument {
  #style;

  /** `style` is `{ weight, size, color }`. */
  applyStyle(style) {
    this.#style = style;
    return this.#selectFamily(DEFAULT_FAMILY).fontSize(style.size).fillColor(style.color);
  }

  /** Takes `(text, options)` or `(text, x, y, options)`. */
  text(text, ...parameters) {
    if (this.#hasDefaultFontGlyphs(text)) return super.text(text, ...parameters);

    const hasPosition = typeof parameters[0] === 'number';
    if (hasPosition) [this.x, this.y] = parameters;
    const options = this.#completeOptions(hasPosition ? parameters[2] : parameters[0]);
    const left = this.x;
    const lineHeight = this.currentLineHeight(true);

    for (const { runs, isRightAligned } of this.#layOutLines(text, options)) {
      if (!options.height && this.y + lineHeight > this.page.maxY()) {
        this.addPage().fillColor(this.#style.color);
      }
      const top = this.y;
      this.#drawLine(runs, {
        ...options,
        left,
        top,
        align: isRightAligned ? 'right' : options.align,
      });
      this.x = left;
      this.y = top + lineHeight + options.lineGap;
    }
    return this;
  }

  heightOfString(text, partialOptions) {
    if (this.#hasDefaultFontGlyphs(text)) return super.heightOfString(text, partialOptions);

    const options = this.#completeOptions(partialOptions);
    const lineCount = this.#layOutLines(text, options).length;
    return lineCount * (this.currentLineHeight(true) + options.lineGap);
  }

  #selectFamily(family) {
    return this.font(getFont(family, this.#style.weight));
  }

  #hasDefaultFontGlyphs(text) {
    return hasGlyphs(
      getFont(DEFAULT_FAMILY, this.#style.weight),
      String(text).replaceAll('\n', ''),
    );
  }

  #completeOptions(options) {
    const width = this.page.width - this.page.margins.right - this.x;
    return { width, align: 'left', lineGap: 0, ...options };
  }

  #measureRun({ text, family }) {
    const width = this.#selectFamily(family).widthOfString(text);
    this.#selectFamily(DEFAULT_FAMILY);
    return width;
  }

  #layOutLines(text, { width, height = Infinity }) {
    return layOutLines(text, {
      weight: this.#style.weight,
      width,
      maxLineCount: Math.max(1, Math.floor(height / this.currentLineHeight(true))),
      measureRun: (run) => this.#measureRun(run),
    });
  }

  /** Every font is drawn on the baseline of the default one. */
  #computeBaselineY({ top, baseline }) {
    const { ascent, descent, unitsPerEm } = getFont(DEFAULT_FAMILY, this.#style.weight);
    const offsetUnits = baseline === 'middle' ? (ascent + descent) / 2 : ascent;
    return top + (offsetUnits / unitsPerEm) * this.#style.size;
  }

  #drawLine(runs, options) {
    const freeWidth = options.width - sumBy(runs, (run) => this.#measureRun(run));
    const xByRun = new Map();
    let x = options.left + freeWidth * LEFT_SPACE_RATIOS_BY_ALIGNMENT[options.align];
    for (const run of orderRunsVisually(runs)) {
      xByRun.set(run, x);
      x += this.#measureRun(run);
    }

    // Drawing in reading order keeps the words in that order when a viewer copies the text.
    const y = this.#computeBaselineY(options);
    for (const run of runs) {
      this.#selectFamily(run.family);
      super.text(run.text, xByRun.get(run), y, { lineBreak: false, baseline: 'alphabetic' });
    }
    this.#selectFamily(DEFAULT_FAMILY);
  }
}
