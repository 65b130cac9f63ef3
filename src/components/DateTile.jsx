import { StyleSheet, View } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';
import { useFormatters } from '../hooks/useFormatters';
import { RADII } from '../styles/metrics';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../styles/typography';
import { AppText } from './AppText';

const TEXT_PROPS = { color: 'brandText', maxFontSizeMultiplier: FIXED_LAYOUT_MAX_FONT_SCALE };

export function DateTile({ date }) {
  const styles = useStyles(createStyles);
  const { formatPattern } = useFormatters();

  return (
    <View style={styles.tile}>
      <AppText variant="overline" {...TEXT_PROPS}>
        {formatPattern(date, 'MMM').replace('.', '')}
      </AppText>
      <AppText variant="header" weight="extraBold" {...TEXT_PROPS}>
        {formatPattern(date, 'd')}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      minWidth: 48,
      padding: 5,
      borderRadius: RADII.tile,
      backgroundColor: colors.brandTint,
    },
  });
