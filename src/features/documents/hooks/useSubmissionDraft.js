import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useAttachments } from '../../../hooks/useAttachments';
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

function listDraftDocumentIds(drafts, userId) {
  const keyPattern = new RegExp(`^${userId}:submission:(.+):attachments$`);
  return Object.keys(drafts)
    .map((draftKey) => keyPattern.exec(draftKey)?.[1])
    .filter(Boolean);
}

/** The ids of the account's documents that have a submission draft. */
export function useDraftDocumentIds() {
  const { draftStore } = useServices();
  const { id: userId } = useAccount();
  return useStore(
    draftStore,
    useShallow((drafts) => listDraftDocumentIds(drafts, userId)),
  );
}
