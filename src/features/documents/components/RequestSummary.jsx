import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { DOCUMENT_TYPE_ICONS } from '../documentStatus';

/** What the landlord asks for, with their instructions or the reason for their rejection. */
export function RequestSummary({ document }) {
  const { t } = useTranslation('documents');
  const { requestedNote: note, rejectedAt } = document;

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={DOCUMENT_TYPE_ICONS[document.type]} />}
          title={document.title}
          subtitle={document.isPersonal && t('row.private')}
        />
      </RowGroup>
      {rejectedAt && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t('banner.requested_again', { note })}
        />
      )}
      {!rejectedAt && note && <Notice icon="message-text-outline" message={note} />}
      {document.status === 'submitted' && (
        <Notice tone="neutral" icon="file-replace-outline" message={t('submit.replaces')} />
      )}
    </>
  );
}
