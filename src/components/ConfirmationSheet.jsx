import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

/** Asks before an action. Either answer calls `onClose`, and confirming then calls `onConfirm`. */
export function ConfirmationSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isVisible,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();

  function handleConfirm() {
    // The sheet can take a second tap while it fades out.
    if (!isVisible) return;
    onClose();
    onConfirm();
  }

  return (
    <BottomSheet label={title} isVisible={isVisible} onClose={onClose}>
      <StateMessage
        icon={icon}
        tone={isDestructive ? 'danger' : 'brand'}
        title={title}
        message={message}
      >
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={handleConfirm}
        />
        <Button label={cancelLabel ?? t('cancel')} variant="tonal" onPress={onClose} />
      </StateMessage>
    </BottomSheet>
  );
}
