import { StyleSheet, View } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';
import { RADII, SCREEN_PADDING } from '../styles/metrics';
import { SHADOWS } from '../styles/palette';

export function Card({ style, ...props }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...props} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      padding: SCREEN_PADDING,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.card,
    },
  });
