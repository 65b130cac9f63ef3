import { useTranslation } from 'react-i18next';
import { LabeledRowGroup } from '../../../components/LabeledRowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useLease } from '../../../contexts/AccountContext';
import { useNotificationPreferences } from '../hooks/useNotificationPreferences';

const APPLICANT_KINDS = ['reply', 'document', 'status'];
const TENANT_KINDS = ['due_soon', ...APPLICANT_KINDS, 'announcement'];

export function NotificationSection() {
  const { t } = useTranslation('settings');
  const { preferences, setPreference } = useNotificationPreferences();
  const kinds = useLease() ? TENANT_KINDS : APPLICANT_KINDS;

  return (
    <LabeledRowGroup label={t('notifications.title')}>
      {kinds.map((kind) => (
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
