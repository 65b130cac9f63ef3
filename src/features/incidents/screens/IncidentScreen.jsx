import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasVisibleData, QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { SkeletonBlock } from '../../../components/Skeleton';
import { RADII } from '../../../styles/metrics';
import { joinDetails } from '../../../utils/text';
import { Thread } from '../../messages/components/Thread';
import { ThreadSkeleton } from '../../messages/components/ThreadSkeleton';
import { RepairFollowUp } from '../components/thread/RepairFollowUp';
import { ReportHeader } from '../components/thread/ReportHeader';
import { STATUS_STEPS } from '../components/thread/statusSteps';
import { useIncidentLabels } from '../hooks/useIncidentLabels';
import { useIncidentQuery } from '../hooks/useIncidentQuery';

function listStatusEvents(incident, t) {
  const reachedSteps = STATUS_STEPS.filter(({ timeField }) => incident[timeField]);
  return reachedSteps.map(({ status, timeField }) => ({
    id: status,
    label: t(`incident.events.${status}`),
    createdAt: incident[timeField],
  }));
}

function getNotice(incident, t) {
  if (!incident.canReply) return t('incident.readOnly');
  return incident.status === 'resolved' ? t('incident.resolvedNotice') : undefined;
}

/** "Plumbing · Kitchen". A category or room of "other" says nothing, so it is left out. */
function formatSubject({ category, room }, { getCategoryLabel, getRoomLabel }) {
  return joinDetails(
    category !== 'other' && getCategoryLabel(category),
    room !== 'other' && getRoomLabel(room),
  );
}

function IncidentSkeleton() {
  return (
    <ThreadSkeleton>
      <SkeletonBlock height={176} radius={RADII.card} />
    </ThreadSkeleton>
  );
}

export function IncidentScreen({ route }) {
  const { t } = useTranslation('messages');
  const insets = useSafeAreaInsets();
  const labels = useIncidentLabels();
  const incidentQuery = useIncidentQuery(route.params.incidentId);
  const subject = hasVisibleData(incidentQuery) && formatSubject(incidentQuery.data, labels);

  return (
    <Screen title={subject || t('incident.title')} exit="back">
      <QueryContent query={incidentQuery} skeleton={<IncidentSkeleton />}>
        {(incident) => (
          <Thread
            // A notification can open another incident in this same screen.
            key={incident.id}
            threadType="incident"
            threadId={incident.id}
            header={<ReportHeader incident={incident} />}
            footer={<RepairFollowUp incident={incident} />}
            events={listStatusEvents(incident, t)}
            notice={getNotice(incident, t)}
            canReply={incident.canReply}
            bottomInset={insets.bottom}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
