import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** The small capitals above a group or a field. `note` sits at the other end of the line. */
export function SectionLabel({ label, note, noteColor = 'tertiaryText', style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="overline" color="tertiaryText" style={styles.label}>
        {label}
      </AppText>
      {note && (
        <AppText variant="overline" color={noteColor}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    paddingHorizontal: 2,
    paddingTop: 6,
    paddingBottom: 10,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
