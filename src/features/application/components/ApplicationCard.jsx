import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AsOfTag } from '../../../components/AsOfTag';
import { Card } from '../../../components/Card';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import { listTimelineSteps } from '../timeline';
import { TimelineStep } from './TimelineStep';

export function ApplicationCard({ applicationQuery }) {
  const { t } = useTranslation('application');
  const { formatLongDate } = useFormatters();
  const application = applicationQuery.data;
  const { listingTitle, missingPieceCount } = application;
  const steps = listTimelineSteps(application);

  function describeStep({ name, state, changedAt }) {
    const awaitsPieces = name === 'incomplete' && state === 'current' && missingPieceCount > 0;
    return joinDetails(
      changedAt && formatLongDate(changedAt),
      awaitsPieces && t('missingCount', { count: missingPieceCount }),
    );
  }

  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="caption" color="tertiaryText">
          {t('title')}
        </AppText>
        <AsOfTag query={applicationQuery} />
      </View>
      <AppText role="heading" variant="header" weight="extraBold">
        {listingTitle}
      </AppText>
      <View role="list" style={styles.timeline}>
        {steps.map((step, index) => (
          <TimelineStep
            key={index}
            step={step}
            detail={describeStep(step)}
            isLast={index === steps.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: 4,
  },
  timeline: { paddingTop: 16 },
});
