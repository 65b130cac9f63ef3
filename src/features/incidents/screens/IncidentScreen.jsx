import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { SkeletonBlock } from '../../../components/Skeleton';
import { getVisibleData } from '../../../services/queryCache';
import { RADII } from '../../../styles/metrics';
import { joinDetails } from '../../../utils/text';
import { ThreadSkeleton } from '../../messages/components/ThreadSkeleton';
import { IncidentThread } from '../components/thread/IncidentThread';
import { useIncidentQuery } from '../hooks/incidentQueries';
import { useIncidentLabels } from '../hooks/useIncidentLabels';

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
  const { t } = useTranslation('incidents');
  const labels = useIncidentLabels();
  const incidentQuery = useIncidentQuery(route.params.incidentId);
  const incident = getVisibleData(incidentQuery);
  const subject = incident && formatSubject(incident, labels);

  return (
    <Screen title={subject || t('thread.title')} exit="back">
      <QueryContent query={incidentQuery} skeleton={<IncidentSkeleton />}>
        {/* Navigating to this screen while it is open only changes its params, hence the key. */}
        {() => <IncidentThread key={incident.id} incident={incident} />}
      </QueryContent>
    </Screen>
  );
}
