import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { ApplicationContent } from '../components/ApplicationContent';

/** The application of a user who has a lease, and so no Application tab. */
export function TenantApplicationScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('tabs.Application')} exit="back">
      <ApplicationContent />
    </Screen>
  );
}
