import { StyleSheet, View } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';
import { RADII } from '../styles/metrics';

/** Decorative: the text beside it states the progress. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.track },
    fill: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.brandText },
  });
