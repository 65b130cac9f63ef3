import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { RADII } from '../styles/metrics';
import { TONES } from '../styles/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function StatusChip({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="chip" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
});
