import { colord } from 'colord';
import { TONES } from '../palette';
import { buildTheme } from '../theme';

const BRAND_COLORS = [
  '#0F6E56',
  '#1F2F46',
  '#FFFF00',
  '#FDF2A6',
  '#FFFFFF',
  '#000000',
  '#777777',
  '#FF0000',
  '#0000FF',
];

const TEXT_AND_BACKGROUND_NAMES = [
  ['onHeader', 'header'],
  ['onBrand', 'brand'],
  ['onAccent', 'accent'],
  ['brandText', 'surface'],
  ['brandText', 'background'],
  ['primaryText', 'brandTint'],
  ['secondaryText', 'brandTint'],
  ['tertiaryText', 'surface'],
  ['tertiaryText', 'background'],
  ...Object.values(TONES).map(({ text, fill }) => [text, fill]),
];

describe.each([false, true])('with isDark %s', (isDark) => {
  it.each(BRAND_COLORS)('text keeps a contrast of 4.5 for the brand color %s', (color) => {
    const { colors } = buildTheme({
      isDark,
      branding: { primaryColor: color, accentColor: color },
    });

    const unreadablePairs = TEXT_AND_BACKGROUND_NAMES.filter(
      ([text, background]) => colord(colors[text]).contrast(colors[background]) < 4.5,
    );

    expect(unreadablePairs).toEqual([]);
  });
});

it('uses the neutral colors without branding', () => {
  const { colors } = buildTheme({ isDark: false, branding: null });

  expect(colors).toMatchObject({ header: '#1f2f46', accent: '#F2B544' });
});
