import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';
import {
  DOCUMENT_STATUS_STYLES,
  DOCUMENT_TYPE_ICONS,
  getDisplayStatus,
  getStatusWithExpiry,
} from '../documentStatus';
import { getDocumentTitle } from '../documentTitle';
import { DocumentStatusChip } from './DocumentStatusChip';

function describeDocument(document, { t, formatShortDate }) {
  const { type, status, inspection } = document;
  if (status === 'to_sign' || status === 'requested') {
    const date = formatShortDate(document.rejectedAt ?? document.publishedAt);
    return joinDetails(t(`type.${type}`), t(`row.${getDisplayStatus(document)}`, { date }));
  }
  if (inspection) {
    const roomCount = t('inspections:roomCount', { count: inspection.roomCount });
    return joinDetails(roomCount, formatShortDate(inspection.date));
  }
  if (document.expiryDate) {
    return t('row.validUntil', { date: formatShortDate(document.expiryDate) });
  }
  if (type === 'identity') return t('row.private');

  const pageCount = (document.signedFile ?? document.file)?.pageCount;
  return joinDetails(
    pageCount && t('files:pageCount', { count: pageCount }),
    formatShortDate(document.signedAt ?? document.submittedAt ?? document.publishedAt),
  );
}

/**
 * Of a document that is to sign or requested, it reads only the fields of Home's to-do items.
 * @param {{ document: import('../../../services/apiTypes').Document }} props
 */
export function DocumentRow({ document }) {
  const { t } = useTranslation('documents');
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const { id: documentId, inspection, needsAction } = document;
  const status = getStatusWithExpiry(document);
  const tileProps = needsAction
    ? DOCUMENT_STATUS_STYLES[status]
    : { icon: DOCUMENT_TYPE_ICONS[document.type] };

  function handlePress() {
    const needsUpload = needsAction && document.status === 'requested';
    if (inspection) navigation.navigate('Inspection', { inspectionId: inspection.id });
    else navigation.navigate(needsUpload ? 'SubmitDocument' : 'Document', { documentId });
  }

  return (
    <ListRow
      leading={<IconTile {...tileProps} />}
      title={getDocumentTitle(document, t)}
      subtitle={describeDocument(document, { t, formatShortDate })}
      detail={status !== 'available' && <DocumentStatusChip status={status} />}
      hasChevron={status === 'available'}
      onPress={handlePress}
    />
  );
}
