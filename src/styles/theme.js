import { deriveBrandColors } from './brandColors';
import { DEFAULT_BRANDING, FIXED_COLORS, PALETTES } from './palette';

/** A null `branding` selects the neutral colors. */
export function buildTheme({ isDark, branding }) {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const brandColors = deriveBrandColors(branding ?? DEFAULT_BRANDING, { palette, isDark });
  return { isDark, colors: { ...FIXED_COLORS, ...palette, ...brandColors } };
}
