import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';
import { STATUS_TONES } from '../incidentStatus';

export function IncidentStatusChip({ status, style }) {
  const { t } = useTranslation('incidents');
  return <StatusChip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} style={style} />;
}
