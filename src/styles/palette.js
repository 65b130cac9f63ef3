export const DEFAULT_BRANDING = { primaryColor: '#1F2F46', accentColor: '#F2B544' };

/** Colors that are the same in both color schemes. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  ink: '#111827',
  scrim: 'rgba(3, 7, 18, 0.62)',
  overlay: 'rgba(17, 24, 39, 0.86)',
  alert: '#DC2626',
  skyline: '#76A4F5',
};

export const PALETTES = {
  light: {
    background: '#F6F7F9',
    // Behind a screen that has no cards.
    plainBackground: '#FFFFFF',
    surface: '#FFFFFF',
    border: '#E5E7EB',
    controlBorder: '#C4C9D2',
    neutralFill: '#EEF0F3',
    track: '#E6E8EC',
    primaryText: '#111827',
    secondaryText: '#4B5563',
    tertiaryText: '#6B7280',
    successText: '#166534',
    successFill: '#DCFCE7',
    warningText: '#92400E',
    warningFill: '#FEF3C7',
    infoText: '#1E40AF',
    infoFill: '#DBEAFE',
    dangerText: '#B91C1C',
    dangerFill: '#FEE2E2',
  },
  dark: {
    background: '#111827',
    plainBackground: '#111827',
    surface: '#1F2937',
    border: '#313C4D',
    controlBorder: '#566174',
    neutralFill: '#2B3646',
    track: '#2B3646',
    primaryText: '#F9FAFB',
    secondaryText: '#D1D5DB',
    tertiaryText: '#9CA3AF',
    successText: '#86EFAC',
    successFill: '#123B29',
    warningText: '#FCD34D',
    warningFill: '#44300D',
    infoText: '#93C5FD',
    infoFill: '#1B2F5C',
    dangerText: '#FCA5A5',
    dangerFill: '#4C1D1D',
  },
};

/** The theme colors of chips, tiles and notices, by tone. */
export const TONES = {
  neutral: { text: 'secondaryText', fill: 'neutralFill' },
  brand: { text: 'brandText', fill: 'brandTint' },
  success: { text: 'successText', fill: 'successFill' },
  warning: { text: 'warningText', fill: 'warningFill' },
  info: { text: 'infoText', fill: 'infoFill' },
  danger: { text: 'dangerText', fill: 'dangerFill' },
};

/** `boxShadow` values. */
export const SHADOWS = {
  card: '0 1px 4px rgba(17, 24, 39, 0.05)',
  segment: '0 1px 3px rgba(17, 24, 39, 0.14)',
  raisedTab: '0 2px 6px rgba(17, 24, 39, 0.18)',
  toast: '0 8px 24px rgba(17, 24, 39, 0.25)',
};
