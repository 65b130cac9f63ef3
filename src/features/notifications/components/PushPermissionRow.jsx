import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useOpenSystemSettings } from '../../../hooks/useOpenSystemSettings';
import { usePushPermission } from '../hooks/usePushPermission';

/** Offers to turn the phone's notification permission on. Absent once it is granted. */
export function PushPermissionRow() {
  const { t } = useTranslation('notifications');
  const { permission, requestPermission } = usePushPermission();
  const openSystemSettings = useOpenSystemSettings();
  if (permission === null || permission === 'granted') return null;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="bell-off-outline" tone="warning" />}
        title={t('prompt.accept')}
        subtitle={t('permissionOff')}
        hasChevron
        onPress={() => (permission === 'denied' ? openSystemSettings() : requestPermission())}
      />
    </RowGroup>
  );
}
