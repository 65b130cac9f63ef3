import { dropRightWhile, sumBy } from 'es-toolkit';
import { LineBreaker } from 'linebreak';
import { DEFAULT_FAMILY } from './fonts.js';
import { detectDirection, groupRuns, splitGraphemes } from './textRuns.js';

const LINE_SEPARATOR_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

function measureGraphemes(graphemes, { measureRun }) {
  return sumBy(groupRuns(graphemes), measureRun);
}

function trimEnd(graphemes) {
  return dropRightWhile(graphemes, ({ text }) => text.trim() === '');
}

function findBreakIndexes(paragraph) {
  const breaker = new LineBreaker(paragraph);
  const indexes = new Set([0]);
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) indexes.add(next.position);
  return indexes;
}

/** Returns the graphemes of each word. A word that is wider than a line can break anywhere. */
function splitWords(paragraph, layout) {
  const breakIndexes = findBreakIndexes(paragraph);
  const words = [];
  for (const grapheme of splitGraphemes(paragraph, layout.weight)) {
    if (breakIndexes.has(grapheme.index)) words.push([]);
    words.at(-1).push(grapheme);
  }
  return words.flatMap((word) => {
    const isTooWide = measureGraphemes(trimEnd(word), layout) > layout.width;
    return isTooWide ? word.map((grapheme) => [grapheme]) : [word];
  });
}

function wrapParagraph(paragraph, layout) {
  const lines = [[]];
  let lineWidth = 0;
  for (const word of splitWords(paragraph, layout)) {
    if (lineWidth > 0 && lineWidth + measureGraphemes(trimEnd(word), layout) > layout.width) {
      lines.push([]);
      lineWidth = 0;
    }
    lines.at(-1).push(...word);
    lineWidth += measureGraphemes(word, layout);
  }

  // A single line, such as a name, stays under its label.
  const isRightAligned = lines.length > 1 && detectDirection(paragraph) === 'rtl';
  return lines.map((graphemes) => ({ graphemes: trimEnd(graphemes), isRightAligned }));
}

function appendEllipsis(line, layout) {
  const ellipsis = { text: '…', family: DEFAULT_FAMILY, level: line[0]?.level ?? 0 };
  const graphemes = [...trimEnd(line), ellipsis];
  if (line.length === 0 || measureGraphemes(graphemes, layout) <= layout.width) return graphemes;
  return appendEllipsis(line.slice(0, -1), layout);
}

/**
 * Wraps `text` and returns the `{ runs, isRightAligned }` of each line. Runs are in reading order.
 * `layout` is `{ weight, width, maxLineCount, measureRun }`.
 */
export function layOutLines(text, layout) {
  const paragraphs = text.normalize().replaceAll('\t', ' ').split(LINE_SEPARATOR_PATTERN);
  const allLines = paragraphs.flatMap((paragraph) => wrapParagraph(paragraph, layout));
  const lines = allLines.slice(0, layout.maxLineCount);
  if (lines.length < allLines.length) {
    const lastLine = lines.at(-1);
    lastLine.graphemes = appendEllipsis(lastLine.graphemes, layout);
  }
  return lines.map(({ graphemes, isRightAligned }) => ({
    runs: groupRuns(graphemes),
    isRightAligned,
  }));
}
