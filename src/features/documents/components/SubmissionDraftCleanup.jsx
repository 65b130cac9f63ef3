import { useEffect, useEffectEvent } from 'react';
import { useDocumentQuery } from '../hooks/documentQueries';
import { useCanSubmit } from '../hooks/useCanSubmit';
import { useDraftDocumentIds, useSubmissionDraft } from '../hooks/useSubmissionDraft';

const UNLOADED_DOCUMENT = { applicationId: null };

function RequestObserver({ documentId }) {
  const documentQuery = useDocumentQuery(documentId);
  const canSubmit = useCanSubmit(documentQuery.data ?? UNLOADED_DOCUMENT);
  const submissionDraft = useSubmissionDraft(documentId);
  const deleteDraft = useEffectEvent(submissionDraft.deleteDraft);

  // A cached status can be outdated, and deleted pages cannot be restored.
  const isDecided = documentQuery.isSuccess && documentQuery.isFetchedAfterMount && !canSubmit;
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
