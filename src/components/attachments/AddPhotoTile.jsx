import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { DISABLED_OPACITY, RADII } from '../../styles/metrics';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../styles/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { SOURCE_ICONS } from './sourceIcons';

const ICON_SIZE = 26;

export function AddPhotoTile({ source, size, isBusy, disabled, onPress }) {
  const { t } = useTranslation('uploads', { keyPrefix: 'photosField' });
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const label = t(`sources.${source}`);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.tile, disabled && styles.disabled, { width: size, height: size }]}
    >
      <View style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.brandText} />
        ) : (
          <Icon name={SOURCE_ICONS[source]} size={ICON_SIZE} color="brandText" />
        )}
      </View>
      <AppText
        variant="label"
        weight="bold"
        color="brandText"
        align="center"
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      padding: 4,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.controlBorder,
      borderRadius: RADII.tile,
      backgroundColor: colors.surface,
    },
    icon: { justifyContent: 'center', minHeight: ICON_SIZE },
    disabled: { opacity: DISABLED_OPACITY },
  });
