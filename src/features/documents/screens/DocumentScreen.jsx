import { useTranslation } from 'react-i18next';
import { PdfSkeleton } from '../../../components/pdf/PdfSkeleton';
import { hasVisibleData, QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { DocumentRequest } from '../components/DocumentRequest';
import { DocumentViewer } from '../components/DocumentViewer';
import { useDocumentQuery } from '../hooks/documentQueries';

export function DocumentScreen({ route }) {
  const { t } = useTranslation('documents');
  const documentQuery = useDocumentQuery(route.params.documentId);
  const hasFile = hasVisibleData(documentQuery) && documentQuery.data.fileKey !== null;
  if (hasFile) return <DocumentViewer documentQuery={documentQuery} />;

  return (
    <Screen title={t('viewer.title')} exit="back">
      <QueryContent query={documentQuery} skeleton={<PdfSkeleton />}>
        {() => <DocumentRequest documentQuery={documentQuery} />}
      </QueryContent>
    </Screen>
  );
}
