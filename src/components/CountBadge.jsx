import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** Decorative: the control that it marks states the count in its label. */
export function CountBadge({ count, fill = 'accent', color = 'onAccent', style }) {
  const { colors } = useTheme();
  if (!count) return null;

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      <AppText variant="chip" color={color} numberOfLines={1} allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
  },
});
