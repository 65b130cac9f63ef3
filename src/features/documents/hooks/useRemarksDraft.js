import { useDraft } from '../../../hooks/useDraft';

const EMPTY_DRAFT = { remarks: '' };

/** The remarks that the user's signature of an inspection's document will carry. */
export function useRemarksDraft(documentId) {
  const { draft, updateDraft, deleteDraft } = useDraft(`remarks:${documentId}`, EMPTY_DRAFT);
  return {
    remarks: draft.remarks,
    setRemarks: (remarks) => updateDraft({ remarks }),
    deleteRemarks: deleteDraft,
  };
}
