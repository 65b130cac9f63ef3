import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';
import { DOCUMENT_STATUS_STYLES } from '../documentStatus';

/** `status` is a key of DOCUMENT_STATUS_STYLES. */
export function DocumentStatusChip({ status }) {
  const { t } = useTranslation('documents');
  return <StatusChip label={t(`status.${status}`)} tone={DOCUMENT_STATUS_STYLES[status].tone} />;
}
