import { useEffect, useEffectEvent } from 'react';
import { canSubmitDocument } from '../documentStatus';
import { useDocumentQuery } from '../hooks/documentQueries';
import { useDraftDocumentIds, useSubmissionDraft } from '../hooks/useSubmissionDraft';

function RequestObserver({ documentId }) {
  const documentQuery = useDocumentQuery(documentId);
  const submissionDraft = useSubmissionDraft(documentId);
  const deleteDraft = useEffectEvent(submissionDraft.deleteDraft);

  // A cached status can be outdated, and deleted pages cannot be restored.
  const isCurrent = documentQuery.isSuccess && documentQuery.isFetchedAfterMount;
  const isDecided = isCurrent && !canSubmitDocument(documentQuery.data);
  const isClosed = isDecided || documentQuery.error?.code === 'not_found';

  useEffect(() => {
    if (isClosed) deleteDraft();
  }, [isClosed]);

  return null;
}

/** Deletes unsent pages, which can be identity papers, once their request is decided or deleted. */
export function SubmissionDraftCleanup() {
  const documentIds = useDraftDocumentIds();
  return documentIds.map((id) => <RequestObserver key={id} documentId={id} />);
}
