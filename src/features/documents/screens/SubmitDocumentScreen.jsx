import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { FormSkeleton } from '../components/FormSkeleton';
import { SubmissionForm } from '../components/SubmissionForm';
import { useDocumentQuery } from '../hooks/documentQueries';

export function SubmitDocumentScreen({ route }) {
  const { t } = useTranslation('documents');
  const documentQuery = useDocumentQuery(route.params.documentId);

  return (
    <Screen title={t('submit.title')} exit="close">
      <QueryContent query={documentQuery} skeleton={<FormSkeleton />}>
        {(document) => <SubmissionForm document={document} />}
      </QueryContent>
    </Screen>
  );
}
