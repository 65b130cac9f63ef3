import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPicker } from '../../hooks/useAttachmentPicker';
import { useAttachments } from '../../hooks/useAttachments';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { showToast } from '../../utils/feedback';

function DraftRecovery({ draftName, maxCount }) {
  const { t } = useTranslation('uploads');
  const { showErrorToast } = useErrorMessages();
  const { recoverPick } = useAttachments({ draftName, maxCount });

  const handleMount = useEffectEvent(async () => {
    try {
      if (await recoverPick()) showToast('info', t('photoRecovered'));
    } catch (error) {
      showErrorToast(error);
    }
  });

  useEffect(() => {
    handleMount();
  }, []);

  return null;
}

/** Adds the photo of an interrupted picker to its draft at launch, before Android forgets it. */
export function InterruptedPickRecovery() {
  const openPicker = useOpenPicker();
  const [pickerAtLaunch] = useState(openPicker.draft);
  const { draftName, maxCount } = pickerAtLaunch;
  return draftName && <DraftRecovery draftName={draftName} maxCount={maxCount} />;
}
