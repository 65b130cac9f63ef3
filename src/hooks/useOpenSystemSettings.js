import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/feedback';

/** Returns the function that opens the app's page of the system settings, or says where it is. */
export function useOpenSystemSettings() {
  const { t } = useTranslation();
  return () => openSettings().catch(() => showToast('error', t('settingsFailed')));
}
