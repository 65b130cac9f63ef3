import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useUpdateAccountMutation } from './useUpdateAccountMutation';

/**
 * Sends the app's language, for e-mails and pushes, when an account opens or the language changes.
 * It ignores `account.locale`: two phones in different languages would overwrite it in turn.
 * After a failure it sends again at the next launch or reconnection.
 */
export function useLocaleSync() {
  const { sessionStore } = useServices();
  const { language } = useTranslation().i18n;
  const userId = useAccount()?.id;
  const isOffline = useIsOffline();
  const { mutate: updateAccount } = useUpdateAccountMutation();

  useEffect(() => {
    if (!userId || isOffline || sessionStore.getState().syncedLanguage === language) return;

    // Until the server answers, the account can have either language.
    sessionStore.setState({ syncedLanguage: null });
    updateAccount(
      { locale: language },
      { onSuccess: () => sessionStore.setState({ syncedLanguage: language }) },
    );
  }, [userId, isOffline, language, sessionStore, updateAccount]);
}
