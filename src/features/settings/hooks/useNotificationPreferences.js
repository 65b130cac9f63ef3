import { useAccount } from '../../../contexts/AccountContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { usePendingAccountChanges, useUpdateAccountMutation } from './useUpdateAccountMutation';

/** Shows pending changes over the saved preferences, so a failed change rolls back by itself. */
export function useNotificationPreferences() {
  const account = useAccount();
  const pendingChanges = usePendingAccountChanges();
  const { showErrorToast } = useErrorMessages();
  const mutation = useUpdateAccountMutation({ onError: showErrorToast });
  const pendingPreferences = pendingChanges.map((changes) => changes.notificationPreferences);

  return {
    preferences: Object.assign({}, account.notificationPreferences, ...pendingPreferences),
    setPreference: (kind, isOn) => mutation.mutate({ notificationPreferences: { [kind]: isOn } }),
  };
}
