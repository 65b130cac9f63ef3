import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Thread } from '../../../messages/components/Thread';
import { STATUS_STEPS } from '../../incidentStatus';
import { RepairFollowUp } from './RepairFollowUp';
import { ReportHeader } from './ReportHeader';

function listStatusEvents(incident, t) {
  const reachedSteps = STATUS_STEPS.filter(({ timeField }) => incident[timeField]);
  return reachedSteps.map(({ status, timeField }) => ({
    id: status,
    label: t(`events.${status}`),
    createdAt: incident[timeField],
  }));
}

function getNotice(incident, t) {
  if (!incident.canReply) return t('readOnly');
  return incident.status === 'resolved' ? t('resolvedNotice') : undefined;
}

export function IncidentThread({ incident }) {
  const { t } = useTranslation('incidents', { keyPrefix: 'thread' });
  const insets = useSafeAreaInsets();

  return (
    <Thread
      threadType="incident"
      threadId={incident.id}
      header={<ReportHeader incident={incident} />}
      footer={<RepairFollowUp incident={incident} />}
      events={listStatusEvents(incident, t)}
      notice={getNotice(incident, t)}
      canReply={incident.canReply}
      bottomInset={insets.bottom}
    />
  );
}
