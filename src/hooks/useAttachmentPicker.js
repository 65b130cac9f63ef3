import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useDraft } from './useDraft';
import { useErrorMessages } from './useErrorMessages';

const NO_OPEN_PICKER = { draftName: null, maxCount: null, replaceId: null };
const PICKER_METHODS = { camera: 'takePhoto', gallery: 'pickPhotos', files: 'pickFiles' };

/** The picker that is open. It is stored, because Android can kill the app meanwhile. */
export function useOpenPicker() {
  return useDraft('openPicker', NO_OPEN_PICKER);
}

/** The picking half of `useAttachments`. `onPicked(files, replaceId)` takes over the files. */
export function useAttachmentPicker({ draftName, maxCount, remainingCount, acceptsPdf, onPicked }) {
  const { mediaPicker } = useServices();
  const { showErrorToast } = useErrorMessages();
  const [isPicking, setIsPicking] = useState(false);
  const [denial, setDenial] = useState({ isVisible: false, replaceId: null });
  const openPicker = useOpenPicker();

  /** Finishes the pick that was open when the app was killed. Resolves to true if it had a file. */
  async function recoverPick() {
    const { replaceId } = openPicker.draft;
    openPicker.deleteDraft();
    const files = await mediaPicker.recoverPhotos();
    onPicked(files, replaceId);
    return files.length > 0;
  }

  async function runPicker(source, replaceId) {
    if (source === 'camera' && !(await mediaPicker.requestCameraAccess())) {
      setDenial({ isVisible: true, replaceId });
      return;
    }

    openPicker.updateDraft({ draftName, maxCount, replaceId });
    const selectionLimit = replaceId ? 1 : remainingCount;
    const files = await mediaPicker[PICKER_METHODS[source]]({ maxCount: selectionLimit });
    onPicked(files, replaceId);
  }

  /** It never rejects: a failure becomes a toast. */
  async function pickFrom(source, { replaceId = null } = {}) {
    if (isPicking || (!replaceId && remainingCount === 0)) return;

    setIsPicking(true);
    try {
      await runPicker(source, replaceId);
    } catch (error) {
      showErrorToast(error);
    } finally {
      openPicker.deleteDraft();
      setIsPicking(false);
    }
  }

  const permissionSheetProps = {
    isVisible: denial.isVisible,
    acceptsPdf,
    onClose: () => setDenial({ ...denial, isVisible: false }),
    onPick: (source) => pickFrom(source, { replaceId: denial.replaceId }),
  };
  return { pickFrom, recoverPick, isPicking, permissionSheetProps };
}
