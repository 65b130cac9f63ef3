import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent';
import { ResultState } from '../../../components/ResultState';
import { Screen } from '../../../components/Screen';
import { FormSkeleton } from '../components/FormSkeleton';
import { SignForm } from '../components/SignForm';
import { useDocumentQuery } from '../hooks/documentQueries';
import { useSignMutation } from '../hooks/useSignMutation';

export function SignScreen({ route }) {
  const { t } = useTranslation('documents');
  const documentQuery = useDocumentQuery(route.params.documentId);
  const signMutation = useSignMutation(route.params.documentId);

  function renderContent(document) {
    // The form keeps the document as it was submitted until the screen has closed.
    if (signMutation.isPending || signMutation.isSuccess) {
      return <SignForm document={signMutation.variables.document} signMutation={signMutation} />;
    }
    if (document.status === 'to_sign') {
      return <SignForm document={document} signMutation={signMutation} />;
    }
    const reason = document.status === 'signed' ? 'already_signed' : 'document_not_signable';
    return (
      <ResultState
        icon="file-check-outline"
        title={t('sign.nothingToSign')}
        message={t(`errors:${reason}`)}
      />
    );
  }

  return (
    <Screen title={t('sign.title')} exit="back">
      <QueryContent query={documentQuery} skeleton={<FormSkeleton />}>
        {renderContent}
      </QueryContent>
    </Screen>
  );
}
