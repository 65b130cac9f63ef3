import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useDraft } from './useDraft';
import { useErrorMessages } from './useErrorMessages';

const NO_OPEN_PICKER = { draftName: null, replaceId: null };
const PICKER_METHODS = { camera: 'takePhoto', gallery: 'pickPhotos', files: 'pickFiles' };

/** The picking half of `useAttachments`. `onPicked(files, replaceId)` takes over the files. */
export function useAttachmentPicker({ draftName, remainingCount, acceptsPdf, onPicked }) {
  const { mediaPicker } = useServices();
  const { showErrorToast } = useErrorMessages();
  const [isPicking, setIsPicking] = useState(false);
  const [denial, setDenial] = useState({ isVisible: false, replaceId: null });
  // Stored, because Android can kill the app while a picker is open.
  const openPicker = useDraft('openPicker', NO_OPEN_PICKER);

  const recoverInterruptedPick = useEffectEvent(async () => {
    if (openPicker.draft.draftName !== draftName) return;
    const { replaceId } = openPicker.draft;
    openPicker.deleteDraft();
    await mediaPicker.recoverPhotos().then((files) => onPicked(files, replaceId), showErrorToast);
  });

  useEffect(() => {
    recoverInterruptedPick();
  }, [draftName]);

  async function runPicker(source, replaceId) {
    if (source === 'camera' && !(await mediaPicker.requestCameraAccess())) {
      setDenial({ isVisible: true, replaceId });
      return false;
    }

    openPicker.updateDraft({ draftName, replaceId });
    const maxCount = replaceId ? 1 : remainingCount;
    const files = await mediaPicker[PICKER_METHODS[source]]({ maxCount });
    onPicked(files, replaceId);
    return files.length > 0;
  }

  /** Resolves to true when the user picked a file. It never rejects. */
  async function pickFrom(source, { replaceId = null } = {}) {
    if (isPicking || (!replaceId && remainingCount === 0)) return false;

    setIsPicking(true);
    try {
      return await runPicker(source, replaceId);
    } catch (error) {
      showErrorToast(error);
      return false;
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
  return { pickFrom, isPicking, permissionSheetProps };
}
