import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { SwitchRow } from '../../../components/SwitchRow';
import { useNotificationPreferences } from '../hooks/useNotificationPreferences';

const NOTIFICATION_KINDS = ['due_soon', 'reply', 'document', 'status', 'announcement'];

export function NotificationSection() {
  const { t } = useTranslation('settings');
  const { preferences, setPreference } = useNotificationPreferences();

  return (
    <View>
      <SectionLabel label={t('notifications.title')} />
      <RowGroup>
        {NOTIFICATION_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`notifications.${kind}`)}
            isOn={preferences[kind]}
            onChange={(isOn) => setPreference(kind, isOn)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
