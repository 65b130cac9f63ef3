import { uniq } from 'es-toolkit/array';
import { useAttachments } from '../../../hooks/useAttachments';
import { useDraftNames } from '../../../hooks/useDraft';
import { useDraftRequest } from '../../../hooks/useDraftRequest';

export const MAX_PAGE_COUNT = 20;

/** The unsent `pages` of a requested document. */
export function useSubmissionDraft(documentId) {
  const draftName = `submission:${documentId}`;
  const pages = useAttachments({ draftName, maxCount: MAX_PAGE_COUNT, acceptsPdf: true });
  const { clearRequest } = useDraftRequest(draftName);

  function deleteDraft() {
    pages.clearAttachments();
    clearRequest();
  }

  return { draftName, pages, deleteDraft };
}

/** The ids of the account's documents that have a submission draft. */
export function useDraftDocumentIds() {
  const draftNames = useDraftNames().filter((name) => name.startsWith('submission:'));
  return uniq(draftNames.map((name) => name.split(':')[1]));
}
