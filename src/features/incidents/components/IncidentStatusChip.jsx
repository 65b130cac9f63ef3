import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';

const STATUS_TONES = { received: 'warning', in_progress: 'info', resolved: 'success' };

export function IncidentStatusChip({ status, style }) {
  const { t } = useTranslation('incidents');
  return <StatusChip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} style={style} />;
}
