import createBidi from 'bidi-js';
import { range } from 'es-toolkit';
import { DEFAULT_FAMILY, findFontFamily } from './fonts.js';

const REPLACEMENT_CHARACTER = '\uFFFD';
const INVISIBLE_PATTERN = /^[\p{Control}\p{Default_Ignorable_Code_Point}]+$/u;
const RIGHT_TO_LEFT_SCRIPT_PATTERN = /^[\p{scx=Arabic}\p{scx=Hebrew}]/u;

const bidi = createBidi();
const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Most letters decide, not the first one: an English sentence can start with an Arabic name. */
export function detectDirection(paragraph) {
  const letters = paragraph.match(/\p{Letter}/gu) ?? [];
  const rightToLeftLetters = letters.filter((letter) => RIGHT_TO_LEFT_SCRIPT_PATTERN.test(letter));
  return rightToLeftLetters.length > letters.length / 2 ? 'rtl' : 'ltr';
}

/** Returns the bidi level of each UTF-16 code unit. An odd level reads from right to left. */
function computeLevels(paragraph) {
  // bidi-js takes each half of a surrogate pair for a left-to-right letter, but a symbol is neutral.
  const text = paragraph.replace(/(?=\p{Symbol})[\u{10000}-\u{10FFFF}]/gu, '!!');
  return bidi.getEmbeddingLevels(text, detectDirection(paragraph)).levels;
}

function isRightToLeft(level) {
  return level % 2 === 1;
}

function getDisplayedText(grapheme, level) {
  if (INVISIBLE_PATTERN.test(grapheme)) return '';
  if (!isRightToLeft(level)) return grapheme;
  return bidi.getMirroredCharacter(grapheme) ?? grapheme;
}

/** A grapheme that no font has is replaced by its plain form, such as "A" for "𝓐", if it has one. */
function assignFont(grapheme, weight) {
  for (const text of [grapheme, grapheme.normalize('NFKC')]) {
    const family = findFontFamily(text, weight);
    if (family) return { text, family };
  }
  return { text: REPLACEMENT_CHARACTER, family: DEFAULT_FAMILY };
}

/** Returns the `{ index, level, text, family }` of each grapheme, in reading order. */
export function splitGraphemes(paragraph, weight) {
  const levels = computeLevels(paragraph);
  return Array.from(segmenter.segment(paragraph), ({ segment, index }) => {
    const level = levels[index];
    return { index, level, ...assignFont(getDisplayedText(segment, level), weight) };
  });
}

/**
 * fontkit takes a run's direction from its script. That is wrong for Arabic digits, and for
 * punctuation in right-to-left text, so each of those stays in a run of its own.
 */
function hasScriptDirection({ text, level }) {
  return RIGHT_TO_LEFT_SCRIPT_PATTERN.test(text) === isRightToLeft(level);
}

function canExtendRun(run, grapheme) {
  const hasSameFontAndLevel = run.family === grapheme.family && run.level === grapheme.level;
  return hasSameFontAndLevel && hasScriptDirection(run) && hasScriptDirection(grapheme);
}

/** Joins `graphemes` into runs of one font and one direction, which fontkit can shape. */
export function groupRuns(graphemes) {
  const runs = [];
  for (const grapheme of graphemes.filter(({ text }) => text !== '')) {
    const run = runs.at(-1);
    if (run && canExtendRun(run, grapheme)) run.text += grapheme.text;
    else runs.push({ ...grapheme });
  }
  return runs;
}

function reverseSequences(runs, minLevel) {
  const result = [];
  let sequenceStart = 0;
  for (const run of runs) {
    if (run.level >= minLevel) {
      result.splice(sequenceStart, 0, run);
    } else {
      result.push(run);
      sequenceStart = result.length;
    }
  }
  return result;
}

/** Orders one line's `runs` from left to right, by rule L2 of the Unicode bidi algorithm. */
export function orderRunsVisually(runs) {
  const maxLevel = Math.max(0, ...runs.map((run) => run.level));
  return range(maxLevel, 0, -1).reduce(reverseSequences, runs);
}
