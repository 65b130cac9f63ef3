import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { useAccountQuery } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { HomeSkeleton } from '../../home/components/HomeSkeleton';

/** Shown in the neutral colors until the account, and with it the branding, has loaded once. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const { sessionManager } = useServices();
  const accountQuery = useAccountQuery();

  if (!accountQuery.isError) {
    return (
      <Screen>
        <HomeSkeleton />
      </Screen>
    );
  }
  return (
    <Screen
      title="Palier"
      actions={[{ icon: 'logout', label: t('signOut'), onPress: sessionManager.signOut }]}
    >
      <ErrorState error={accountQuery.error} onRetry={accountQuery.refetch} />
    </Screen>
  );
}
