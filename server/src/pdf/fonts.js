import { createRequire } from 'node:module';
import { kebabCase, memoize } from 'es-toolkit';
import { openSync } from 'fontkit';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

const VARIANTS_BY_WEIGHT = { regular: '400Regular', bold: '700Bold' };
const REGULAR_ONLY_FAMILIES = ['NotoSansSymbols2'];
const IGNORABLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
const EMOJI_SELECTOR = '\uFE0F';

// The standard PDF fonts lack letters such as "Ł" and "ễ".
// Noto Sans has Latin, Greek, Cyrillic and Devanagari.
export const DEFAULT_FAMILY = 'NotoSans';

// A font's file is read only for a character that matches its pattern.
const FALLBACKS = [
  { family: 'NotoEmoji', pattern: /\p{Emoji}/u },
  // Noto Sans Arabic draws dots as separate glyphs, so copied text would have the wrong letters.
  { family: 'IBMPlexSansArabic', pattern: /\p{scx=Arabic}/u },
  { family: 'NotoSansArmenian', pattern: /\p{scx=Armenian}/u },
  { family: 'NotoSansBengali', pattern: /\p{scx=Bengali}/u },
  { family: 'NotoSansEthiopic', pattern: /\p{scx=Ethiopic}/u },
  { family: 'NotoSansGeorgian', pattern: /\p{scx=Georgian}/u },
  { family: 'NotoSansHebrew', pattern: /\p{scx=Hebrew}/u },
  { family: 'NotoSansTamil', pattern: /\p{scx=Tamil}/u },
  { family: 'NotoSansThai', pattern: /\p{scx=Thai}/u },
  { family: 'NotoSansSymbols2', pattern: /\p{Symbol}/u },
  // This one also has traditional Chinese, Japanese, arrows and other symbols.
  { family: 'NotoSansSC', pattern: /[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Common}Ａ-ｚ]/u },
  { family: 'NotoSansKR', pattern: /\p{scx=Hangul}/u },
];

// Parsing a font's tables costs more than drawing a page, so every document shares the result.
const openFontFile = memoize((specifier) => openSync(resolvePackageFile(specifier)));

export function getFont(family, weight) {
  const variant = VARIANTS_BY_WEIGHT[REGULAR_ONLY_FAMILIES.includes(family) ? 'regular' : weight];
  return openFontFile(
    `@expo-google-fonts/${kebabCase(family)}/${variant}/${family}_${variant}.ttf`,
  );
}

export function hasGlyphs(font, text) {
  return [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0)));
}

/** Returns the first family that can draw `grapheme`, or undefined. */
export function findFontFamily(grapheme, weight) {
  const fallbackFamilies = FALLBACKS.filter(({ pattern }) => pattern.test(grapheme)).map(
    ({ family }) => family,
  );
  const families = grapheme.includes(EMOJI_SELECTOR)
    ? [...fallbackFamilies, DEFAULT_FAMILY]
    : [DEFAULT_FAMILY, ...fallbackFamilies];
  const visibleText = grapheme.replace(IGNORABLE_PATTERN, '');
  return families.find((family) => hasGlyphs(getFont(family, weight), visibleText));
}
