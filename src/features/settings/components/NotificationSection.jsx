import { useTranslation } from 'react-i18next';
import { LabeledRowGroup } from '../../../components/LabeledRowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useNotificationPreferences } from '../hooks/useNotificationPreferences';

const NOTIFICATION_KINDS = ['due_soon', 'reply', 'document', 'status', 'announcement'];

export function NotificationSection() {
  const { t } = useTranslation('settings');
  const { preferences, setPreference } = useNotificationPreferences();

  return (
    <LabeledRowGroup label={t('notifications.title')}>
      {NOTIFICATION_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          title={t(`notifications.${kind}`)}
          isOn={preferences[kind]}
          onChange={(isOn) => setPreference(kind, isOn)}
        />
      ))}
    </LabeledRowGroup>
  );
}
