import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { StepMarker } from '../../../components/StepMarker';
import { useStyles } from '../../../contexts/ThemeContext';
import { joinDetails } from '../../../utils/text';

export function TimelineStep({ step, detail, isLast }) {
  const { t } = useTranslation('application');
  const styles = useStyles(createStyles);
  const title = t(`step.${step.name}`);
  // Only a decision is both current and last, and nothing follows it.
  const state = isLast && step.state === 'current' ? 'done' : step.state;

  return (
    <View
      accessible
      role="listitem"
      aria-label={joinDetails(title, detail, t(`stepState.${state}`))}
      style={styles.step}
    >
      <View style={styles.markerColumn}>
        <StepMarker state={state} doneIcon={step.name === 'declined' ? 'close' : 'check'} />
        {!isLast && <View style={[styles.connector, state === 'done' && styles.doneConnector]} />}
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
    connector: { flex: 1, width: 2, backgroundColor: colors.border },
    doneConnector: { backgroundColor: colors.brandText },
    text: { flex: 1, paddingTop: 2 },
    textAboveStep: { paddingBottom: 14 },
  });
