import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';

export function PendingDeletionNotice({ deletionRequest }) {
  const { t } = useTranslation('settings');
  const { formatDayAndMonth, formatLongDate } = useFormatters();
  const message = t('deletion.pending', {
    requestDate: formatDayAndMonth(deletionRequest.createdAt),
    dueDate: formatLongDate(deletionRequest.dueAt),
  });
  return <Notice icon="clock-outline" tone="warning" message={message} />;
}
