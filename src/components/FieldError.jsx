import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View style={styles.row}>
      <InlineIcon name="alert-circle-outline" size={18} color="dangerText" />
      <AppText
        role="alert"
        variant="caption"
        weight="medium"
        color="dangerText"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingTop: 8, paddingHorizontal: 2 },
  message: { flex: 1 },
});
