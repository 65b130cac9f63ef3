import { PixelRatio, Text } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { FONTS, MAX_FONT_SCALES, TEXT_VARIANTS } from '../styles/typography';

/** `variant` is a key of TEXT_VARIANTS, `weight` one of FONTS, and `color` a theme color name. */
export function AppText({
  variant = 'body',
  weight,
  color = 'primaryText',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...props
}) {
  const { colors } = useTheme();
  // React Native 0.86 on Android limits only fontSize, and lineHeight would keep growing.
  const isScaleLimited = PixelRatio.getFontScale() > maxFontSizeMultiplier;

  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        TEXT_VARIANTS[variant],
        weight && { fontFamily: FONTS[weight] },
        isScaleLimited && { lineHeight: undefined },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
