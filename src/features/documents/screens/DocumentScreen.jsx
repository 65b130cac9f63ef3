import { useTranslation } from 'react-i18next';
import { PdfSkeleton } from '../../../components/pdf/PdfSkeleton';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { getVisibleData } from '../../../services/queryCache';
import { DocumentRequest } from '../components/DocumentRequest';
import { DocumentViewer } from '../components/DocumentViewer';
import { useDocumentQuery } from '../hooks/documentQueries';

export function DocumentScreen({ route }) {
  const { t } = useTranslation('documents');
  const documentQuery = useDocumentQuery(route.params.documentId);
  const hasFile = Boolean(getVisibleData(documentQuery)?.fileKey);
  if (hasFile) return <DocumentViewer documentQuery={documentQuery} />;

  return (
    <Screen title={t('viewer.title')} exit="back">
      <QueryContent query={documentQuery} skeleton={<PdfSkeleton />}>
        {() => <DocumentRequest documentQuery={documentQuery} />}
      </QueryContent>
    </Screen>
  );
}
