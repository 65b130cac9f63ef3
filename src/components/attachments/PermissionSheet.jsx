import { useTranslation } from 'react-i18next';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { StateMessage } from '../StateMessage';
import { SOURCE_ICONS } from './sourceIcons';
import { useSourceChoice } from './useSourceChoice';

/** Explains a denied camera. Takes the `permissionSheetProps` of `useAttachments`. */
export function PermissionSheet({ isVisible, onClose, acceptsPdf, onPick }) {
  const { t } = useTranslation('uploads');
  const openSystemSettings = useOpenSystemSettings();
  const { chooseSource, handleDismiss } = useSourceChoice({ onClose, onPick });
  const title = t('cameraDenied.title');
  const sources = acceptsPdf ? ['files', 'gallery'] : ['gallery'];

  return (
    <BottomSheet label={title} isVisible={isVisible} onClose={onClose} onDismiss={handleDismiss}>
      <StateMessage
        icon="camera-off-outline"
        title={title}
        message={t(acceptsPdf ? 'cameraDenied.fileMessage' : 'cameraDenied.photoMessage')}
      >
        {sources.map((source, index) => (
          <Button
            key={source}
            label={t(`sources.${source}`)}
            icon={SOURCE_ICONS[source]}
            variant={index === 0 ? 'primary' : 'tonal'}
            onPress={() => chooseSource(source)}
          />
        ))}
        <Button
          label={t('common:openSettings')}
          variant="text"
          onPress={() => openSystemSettings().then(onClose)}
        />
      </StateMessage>
    </BottomSheet>
  );
}
