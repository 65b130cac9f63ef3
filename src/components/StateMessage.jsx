import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** An icon, a title and a sentence, with the next actions as `children`. */
export function StateMessage({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8 },
  title: { alignSelf: 'stretch', marginTop: 6 },
  message: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: 12, marginTop: 14 },
});
