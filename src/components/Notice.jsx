import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADII } from '../styles/metrics';
import { TONES } from '../styles/palette';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';

/** An inline message. With `isAlert`, the screen reader speaks it when it appears. */
export function Notice({ message, icon = 'information-outline', tone = 'info', isAlert }) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  useAnnouncement(isAlert && message);

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <InlineIcon name={icon} size={20} color={text} />
      <AppText
        role={isAlert ? 'alert' : undefined}
        weight="medium"
        color={text}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADII.tile },
  message: { flex: 1 },
});
