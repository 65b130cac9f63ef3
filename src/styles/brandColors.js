import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { FIXED_COLORS } from './palette';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_SHAPE_CONTRAST = 2;
const LIGHTNESS_STEP = 0.01;

/** Returns `color`, lightened in the dark scheme and darkened in the light one as far as needed. */
function ensureContrast(color, { backgrounds, minContrast, isDark }) {
  let adjustedColor = colord(color);
  const hasLowContrast = (background) => adjustedColor.contrast(background) <= minContrast;
  while (backgrounds.some(hasLowContrast)) {
    adjustedColor = colord(
      adjustedColor.lighten(isDark ? LIGHTNESS_STEP : -LIGHTNESS_STEP).toHex(),
    );
  }
  return adjustedColor.toHex();
}

// White or black reaches 4.5:1 on every color. Ink is preferred to black where it suffices.
function selectTextColor(background) {
  const { white, ink, black } = FIXED_COLORS;
  return [white, ink, black].find(
    (color) => colord(color).contrast(background) >= MIN_TEXT_CONTRAST,
  );
}

function deriveLightBases(primaryColor) {
  const { h, s } = colord(primaryColor).toHsl();
  return { header: primaryColor, tint: { h, s: Math.min(s, 42), l: 92 }, text: primaryColor };
}

function deriveDarkBases(primaryColor) {
  const { h, s, l } = colord(primaryColor).toHsl();
  return {
    header: { h, s: Math.min(s, 72), l: Math.min(l * 0.8, 28) },
    tint: { h, s: Math.min(s, 45), l: 19 },
    text: { h, s: Math.min(s, 65), l: 62 },
  };
}

/** Derives the theme's brand colors, so that text keeps 4.5:1 whatever the landlord chose. */
export function deriveBrandColors({ primaryColor, accentColor }, { palette, isDark }) {
  const bases = isDark ? deriveDarkBases(primaryColor) : deriveLightBases(primaryColor);
  const header = colord(bases.header).toHex();
  const brandTint = colord(bases.tint).toHex();
  const brandBorder = ensureContrast(primaryColor, {
    backgrounds: [palette.surface],
    minContrast: MIN_SHAPE_CONTRAST,
    isDark,
  });
  const brandText = ensureContrast(bases.text, {
    backgrounds: [palette.background, palette.surface, palette.neutralFill, brandTint],
    minContrast: MIN_TEXT_CONTRAST,
    isDark,
  });
  // A dark brand color would disappear on a dark surface.
  const brand = isDark ? brandBorder : primaryColor;

  return {
    header,
    onHeader: selectTextColor(header),
    brand,
    onBrand: selectTextColor(brand),
    brandBorder,
    brandTint,
    brandText,
    accent: accentColor,
    onAccent: selectTextColor(accentColor),
  };
}
