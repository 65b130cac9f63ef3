import { useTranslation } from 'react-i18next';
import { AsOfTag } from '../../../components/AsOfTag';
import { Button } from '../../../components/Button';
import { CenteredContent } from '../../../components/CenteredContent';
import { StateMessage } from '../../../components/StateMessage';
import { DOCUMENT_STATUS_STYLES, getDisplayStatus } from '../documentStatus';
import { useDocumentAction } from '../hooks/useDocumentAction';

/** A requested document that has no file to display yet. */
export function DocumentRequest({ documentQuery }) {
  const { t } = useTranslation('documents');
  const document = documentQuery.data;
  const action = useDocumentAction(document);
  const instructions = document.requestedNote ?? t('viewer.requested');

  return (
    <CenteredContent>
      <AsOfTag query={documentQuery} />
      <StateMessage
        {...DOCUMENT_STATUS_STYLES[getDisplayStatus(document)]}
        title={document.title}
        message={action ? instructions : t('viewer.noLongerRequested')}
      >
        {action && <Button {...action} />}
      </StateMessage>
    </CenteredContent>
  );
}
