import { StyleSheet, View } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';
import { RADII } from '../styles/metrics';
import { Icon } from './Icon';

export const STEP_MARKER_SIZE = 24;

/** @param {{ state: 'done' | 'current' | 'upcoming', doneIcon?: string }} props */
export function StepMarker({ state, doneIcon = 'check' }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.marker, styles[state]]}>
      {state === 'done' && <Icon name={doneIcon} size={16} color="surface" />}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    marker: {
      alignItems: 'center',
      justifyContent: 'center',
      width: STEP_MARKER_SIZE,
      height: STEP_MARKER_SIZE,
      borderRadius: RADII.pill,
    },
    done: { backgroundColor: colors.brandText },
    current: { borderWidth: 7, borderColor: colors.brandText },
    upcoming: { borderWidth: 2, borderColor: colors.controlBorder },
  });
