import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useStyles } from '../../../contexts/ThemeContext';
import { RADII } from '../../../styles/metrics';
import { joinDetails } from '../../../utils/text';

const MARKER_SIZE = 24;

export function TimelineStep({ step, detail, isLast }) {
  const { t } = useTranslation('application');
  const styles = useStyles(createStyles);
  const title = t(`step.${step.name}`);
  // Only a decision is both current and last, and nothing follows it.
  const state = isLast && step.state === 'current' ? 'done' : step.state;
  const isDone = state === 'done';

  return (
    <View
      accessible
      role="listitem"
      aria-label={joinDetails(title, detail, t(`stepState.${state}`))}
      style={styles.step}
    >
      <View style={styles.markerColumn}>
        <View style={[styles.marker, styles[state]]}>
          {isDone && (
            <Icon name={step.name === 'declined' ? 'close' : 'check'} size={16} color="surface" />
          )}
        </View>
        {!isLast && <View style={[styles.connector, isDone && styles.done]} />}
      </View>
      <View style={[styles.text, !isLast && styles.textAboveStep]}>
        <AppText weight="semiBold" color={state === 'upcoming' ? 'tertiaryText' : 'primaryText'}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="tertiaryText">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    step: { flexDirection: 'row', gap: 12 },
    markerColumn: { alignItems: 'center' },
    marker: {
      alignItems: 'center',
      justifyContent: 'center',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderRadius: RADII.pill,
    },
    done: { backgroundColor: colors.brandText },
    current: { borderWidth: 7, borderColor: colors.brandText },
    upcoming: { borderWidth: 2, borderColor: colors.controlBorder },
    connector: { flex: 1, width: 2, backgroundColor: colors.border },
    text: { flex: 1, paddingTop: 2 },
    textAboveStep: { paddingBottom: 14 },
  });
