import { StyleSheet, View } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';
import { CARD_GAP, SCREEN_PADDING } from '../styles/metrics';

const BACKDROP_HEIGHT = 64;

/** Continues the header's color behind the top of the next card. It comes first in the content. */
export function BrandBackdrop() {
  const styles = useStyles(createStyles);
  return <View style={styles.backdrop} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    backdrop: {
      height: BACKDROP_HEIGHT,
      marginTop: -SCREEN_PADDING,
      marginHorizontal: -SCREEN_PADDING,
      marginBottom: 8 - BACKDROP_HEIGHT - CARD_GAP,
      backgroundColor: colors.header,
    },
  });
