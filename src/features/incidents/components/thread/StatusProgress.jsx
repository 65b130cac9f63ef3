import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { STEP_MARKER_SIZE, StepMarker } from '../../../../components/StepMarker';
import { useStyles } from '../../../../contexts/ThemeContext';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../../../styles/typography';
import { STATUS_STEPS } from '../../incidentStatus';

const STEP_COUNT = STATUS_STEPS.length;
const LABEL_WIDTH = 96;

function getStepState(index, currentIndex) {
  if (index > currentIndex) return 'upcoming';
  const isLastStep = index === STEP_COUNT - 1;
  return index < currentIndex || isLastStep ? 'done' : 'current';
}

export function StatusProgress({ status }) {
  const { t } = useTranslation('incidents');
  const styles = useStyles(createStyles);
  const currentIndex = STATUS_STEPS.findIndex((step) => step.status === status);
  const label = t('thread.progress', {
    stepNumber: currentIndex + 1,
    stepCount: STEP_COUNT,
    status: t(`statuses.${status}`),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.progress}>
      <View style={styles.markers}>
        {STATUS_STEPS.map((step, index) => (
          <Fragment key={step.status}>
            {index > 0 && <View style={[styles.line, index <= currentIndex && styles.reached]} />}
            <StepMarker state={getStepState(index, currentIndex)} />
          </Fragment>
        ))}
      </View>
      <View style={styles.labels}>
        {STATUS_STEPS.map((step, index) => (
          <AppText
            key={step.status}
            variant="caption"
            weight={index === currentIndex ? 'semiBold' : 'regular'}
            color={index === currentIndex ? 'primaryText' : 'tertiaryText'}
            align="center"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {t(`statuses.${step.status}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    progress: { gap: 4, marginHorizontal: -16 },
    markers: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingVertical: 2,
      paddingHorizontal: (LABEL_WIDTH - STEP_MARKER_SIZE) / 2,
    },
    line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.border },
    reached: { backgroundColor: colors.brandText },
    labels: { flexDirection: 'row', justifyContent: 'space-between' },
    label: { width: LABEL_WIDTH },
  });
