import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AttachmentSourceSheet } from '../../../components/attachments/AttachmentSourceSheet';
import { PermissionSheet } from '../../../components/attachments/PermissionSheet';
import { IconButton } from '../../../components/IconButton';

/** `files` is the result of `useAttachments`. */
export function AttachButton({ files, acceptsPdf, disabled }) {
  const { t } = useTranslation('uploads');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handlePress() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <IconButton
        icon={acceptsPdf ? 'paperclip' : 'camera-outline'}
        label={t(acceptsPdf ? 'addPhotoOrFile' : 'addPhoto')}
        color="brandText"
        isBusy={files.isPicking}
        disabled={disabled || !files.canAdd}
        onPress={handlePress}
      />
      <AttachmentSourceSheet
        isVisible={isSheetVisible}
        acceptsPdf={acceptsPdf}
        onClose={() => setIsSheetVisible(false)}
        onPick={files.pickFrom}
      />
      <PermissionSheet {...files.permissionSheetProps} />
    </>
  );
}
