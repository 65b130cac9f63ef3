import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { TOUCH_TARGET_SIZE } from '../styles/metrics';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../styles/typography';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

const EXIT_ICONS = { back: 'arrow-left', close: 'close' };

/**
 * A screen under the brand-colored header.
 * @param {{ exit?: 'back' | 'close', actions?: object[] }} props `actions` holds IconButton props.
 */
export function Screen({ title, exit, actions = [], background = 'background', children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  // Equal sides keep the title centered, unless it needs their width.
  const minButtonCount = isCompact ? 1 : Math.max(1, actions.length);
  const sideStyle = [styles.side, { minWidth: TOUCH_TARGET_SIZE * minButtonCount }];

  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      <HeaderBar>
        <View style={sideStyle}>
          {exit && (
            <IconButton
              icon={EXIT_ICONS[exit]}
              label={t(exit)}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <View style={styles.title}>
          {title && (
            <AppText
              role="heading"
              variant="header"
              color="onHeader"
              align="center"
              numberOfLines={isCompact ? 2 : 1}
              maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          )}
        </View>
        <View style={sideStyle}>
          {actions.map((action) => (
            <IconButton key={action.icon} {...action} />
          ))}
        </View>
      </HeaderBar>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  side: { flexDirection: 'row' },
  title: { flex: 1, paddingVertical: 4 },
});
