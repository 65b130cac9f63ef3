import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../contexts/ThemeContext';
import { SCREEN_PADDING } from '../styles/metrics';

const VERTICAL_PADDING = 12;

/** The bar that holds a screen's main action above the home bar. */
export function ScreenFooter(viewProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.footer, { paddingBottom: VERTICAL_PADDING + insets.bottom }]}
      {...viewProps}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    footer: {
      gap: 10,
      paddingTop: VERTICAL_PADDING,
      paddingHorizontal: SCREEN_PADDING,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
