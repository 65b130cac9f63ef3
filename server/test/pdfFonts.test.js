import { sortBy } from 'es-toolkit';
import { getDocumentProxy } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { renderPdf, setTextStyle } from '../src/pdf/pdfDocument.js';
import { groupRuns, splitGraphemes } from '../src/pdf/textRuns.js';
import { readPdfPages } from './support/files.js';

const METADATA = { title: 'Test', author: 'Test', locale: 'en', createdAt: '2027-01-08' };

function renderText(text, { styleName = 'body', ...options } = {}) {
  return renderPdf(METADATA, (pdf) => setTextStyle(pdf, styleName).text(text, options));
}

/** Returns the pieces of text on the first page, with their positions in points. */
async function readTextItems(content) {
  const pdf = await getDocumentProxy(new Uint8Array(content));
  const { items } = await (await pdf.getPage(1)).getTextContent();
  return items
    .filter((item) => item.str.trim() !== '')
    .map(({ str, width, transform: [, , , , left, baseline] }) => ({
      text: str.trim(),
      left,
      right: left + width,
      baseline,
    }));
}

async function readLeftToRight(content) {
  return sortBy(await readTextItems(content), ['left']).map((item) => item.text);
}

describe('fonts', () => {
  it('keeps a letter extractable after another PDF embedded it as part of an accented one', async () => {
    await renderText('É Ž');

    expect(await readPdfPages(await renderText('E Z'))).toEqual(['E Z']);
  });

  // A missing glyph is extracted as U+0000.
  describe.each(['body', 'strong'])('in the %s style', (styleName) => {
    it.each([
      ['Arabic', 'فاطمة'],
      ['Armenian', 'Արամ'],
      ['Bengali', 'কমল'],
      ['Chinese', 'Wang 王小明 臺灣'],
      ['emoji', 'Merci 🙏'],
      ['Ethiopic', 'ተስፋዬ'],
      ['Georgian', 'გიორგი'],
      ['Hebrew', 'דוד'],
      ['Japanese', '渡辺さんのキッチン'],
      ['Korean', '김민준'],
      ['symbols', '→ ✓ ☐'],
      ['Tamil', 'கமல'],
      ['Thai', 'สมชาย'],
    ])('prints %s', async (_, text) => {
      expect(await readPdfPages(await renderText(text, { styleName }))).toEqual([text]);
    });
  });

  it('prints the plain form of a decorative letter', async () => {
    expect(await readPdfPages(await renderText('𝓐nna'))).toEqual(['Anna']);
  });

  it('marks a character that no font has', async () => {
    expect(await readPdfPages(await renderText('a𓀀b'))).toEqual(['a\uFFFDb']);
  });

  it('draws every font on the baseline of Latin text', async () => {
    const [{ baseline }] = await readTextItems(await renderText('Wang'));

    const items = await readTextItems(await renderText('Wang 王 🙏'));

    expect(items.map((item) => item.baseline)).toEqual([baseline, baseline, baseline]);
  });

  it.each([
    ['a vowelled Arabic word', 'مُحَمَّد'],
    ['an emoji sequence', '👨‍👩‍👧'],
  ])('shapes %s as one run', (_, text) => {
    expect(groupRuns(splitGraphemes(text, 'regular'))).toMatchObject([{ text }]);
  });
});

describe('right-to-left text', () => {
  it.each([
    ['a name', 'דוד כהן', ['כהן', 'דוד']],
    ['a Latin word in a Hebrew sentence', 'מקרר Bosch שבור', ['שבור', 'Bosch', 'מקרר']],
    [
      'an English sentence that starts with a name',
      'דוד כהן received it',
      ['כהן', 'דוד', 'received it'],
    ],
    ['emoji between words', 'תודה 🙏 👍 רבה', ['רבה', '👍', '🙏', 'תודה']],
    ['parentheses', 'כתם (קטן)', ['(', 'קטן', ')', 'כתם']],
  ])('orders %s', async (_, text, expectedItems) => {
    expect(await readLeftToRight(await renderText(text))).toEqual(expectedItems);
  });

  it('keeps the order of Arabic digits', async () => {
    expect(await readLeftToRight(await renderText('شقة ١٢٣'))).toEqual([...'١٢٣', 'شقة']);
  });

  it('starts each line of a wrapped paragraph at the right edge', async () => {
    const items = await readTextItems(await renderText('ראשון אחרון', { width: 44 }));

    expect(sortBy(items, [(item) => -item.baseline])).toMatchObject([
      { text: 'ראשון', right: expect.closeTo(100) },
      { text: 'אחרון', right: expect.closeTo(100) },
    ]);
  });
});

// A Chinese character is 10 points wide in the body style, and a line is 13.62 points high.
describe('layout with fallback fonts', () => {
  it('wraps Chinese without starting a line with punctuation', async () => {
    const content = await renderText('水槽漏水。请维修', { width: 45 });

    expect(await readPdfPages(content)).toEqual(['水槽漏\n水。请维\n修']);
  });

  it('breaks a word that is wider than the line', async () => {
    const content = await renderText('水 0123456789', { width: 45 });

    expect(await readPdfPages(content)).toEqual(['水 01234\n56789']);
  });

  it('measures the height of wrapped text', async () => {
    let height;

    await renderPdf(METADATA, (pdf) => {
      height = setTextStyle(pdf, 'body').heightOfString('水'.repeat(9), { width: 45 });
    });

    expect(height).toBeCloseTo(3 * 13.62);
  });

  it('continues on a new page', async () => {
    const pages = await readPdfPages(await renderText('水'.repeat(55), { width: 15 }));

    expect(pages.map((page) => page.split('\n').length)).toEqual([53, 2]);
  });

  it('truncates to the height with an ellipsis', async () => {
    const content = await renderText('水槽漏水请维修', { width: 45, height: 14, ellipsis: true });

    expect(await readPdfPages(content)).toEqual(['水槽漏…']);
  });
});
