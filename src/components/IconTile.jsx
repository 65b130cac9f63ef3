import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { RADII } from '../styles/metrics';
import { TONES } from '../styles/palette';
import { Icon } from './Icon';

/** A tinted square for list rows, or with `isLarge` the circle above a title. */
export function IconTile({ icon, tone = 'brand', isLarge }) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];

  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={isLarge ? 38 : 22} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADII.tile,
  },
  large: { width: 80, height: 80, borderRadius: RADII.pill },
});
