import { ScrollView, StyleSheet } from 'react-native';

/** Centers a StateMessage in the screen. It scrolls when large text needs it. */
export function CenteredContent(scrollViewProps) {
  return <ScrollView contentContainerStyle={styles.content} {...scrollViewProps} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 24, padding: 32, paddingBottom: 64 },
});
