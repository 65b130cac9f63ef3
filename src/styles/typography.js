// Each weight is its own family, because Android ignores fontWeight on a font loaded at run time.
export const FONTS = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
};

export const FONT_ASSETS = {
  [FONTS.regular]: require('../../assets/fonts/Figtree-Regular.ttf'),
  [FONTS.medium]: require('../../assets/fonts/Figtree-Medium.ttf'),
  [FONTS.semiBold]: require('../../assets/fonts/Figtree-SemiBold.ttf'),
  [FONTS.bold]: require('../../assets/fonts/Figtree-Bold.ttf'),
  [FONTS.extraBold]: require('../../assets/fonts/Figtree-ExtraBold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

export const TEXT_VARIANTS = {
  amount: { fontFamily: FONTS.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  title: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  header: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

/** The largest font scale of text in bars, badges and tiles, whose size is fixed. */
export const FIXED_LAYOUT_MAX_FONT_SCALE = 1.3;

/** Large variants grow less than body text, as the systems' own do, so that a word fits its line. */
export const MAX_FONT_SCALES = { amount: 1.5, display: 1.5, title: 1.5 };
