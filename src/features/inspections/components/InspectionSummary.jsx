import { useTranslation } from 'react-i18next';
import { DateTile } from '../../../components/DateTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatLeaseName, joinDetails } from '../../../utils/text';
import { DocumentStatusChip } from '../../documents/components/DocumentStatusChip';

/** @param {{ inspection: import('../../../services/apiTypes').Inspection }} props */
export function InspectionSummary({ inspection }) {
  const { t } = useTranslation('inspections');
  const { formatLongDate } = useFormatters();
  const signedCount = inspection.signatures.length;
  const signerCount = signedCount + inspection.awaitedSigners.length;
  const isPartlySigned = signedCount > 0 && signedCount < signerCount;
  // A tenant who joined after publication is not a signer, and must not read "To sign".
  const hasStatus = inspection.needsAction || inspection.status === 'signed';

  return (
    <RowGroup>
      <ListRow
        leading={<DateTile date={inspection.date} />}
        title={formatLeaseName(inspection)}
        subtitle={joinDetails(
          t('roomCount', { count: inspection.rooms.length }),
          isPartlySigned
            ? t('signedCount', { signedCount, signerCount })
            : formatLongDate(inspection.date),
        )}
        detail={hasStatus && <DocumentStatusChip status={inspection.status} />}
      />
    </RowGroup>
  );
}
