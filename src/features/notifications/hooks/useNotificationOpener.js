import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccount, useLease } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { navigateToTarget } from '../notificationTargets';
import { useMarkAsReadMutation } from './notificationQueries';

/**
 * Returns the function that opens `{ notificationId, userId, leaseId, targetType, targetId }`.
 * It selects the account and lease, and navigates once their screens are mounted.
 */
export function useNotificationOpener() {
  const { sessionManager, sessionStore } = useServices();
  const navigation = useNavigation();
  const account = useAccount();
  const lease = useLease();
  const { showErrorToast } = useErrorMessages();
  const markAsReadMutation = useMarkAsReadMutation();

  const selectMutation = useMutation({
    mutationFn({ userId, leaseId }) {
      const session = sessionStore.getState();
      const currentLeaseId = userId === session.userId ? session.leaseId : null;
      return sessionManager.selectAccount({ userId, leaseId: leaseId ?? currentLeaseId });
    },
    onError: showErrorToast,
  });
  const notification = selectMutation.variables;
  const isTargetReachable = selectMutation.isSuccess && account?.id === notification.userId;

  const openTarget = useEffectEvent(() => {
    selectMutation.reset();
    if (notification.leaseId && notification.leaseId !== lease?.id) {
      showErrorToast({ code: 'not_found' });
      return;
    }
    markAsReadMutation.mutate(notification.notificationId);
    navigateToTarget(navigation, { notification, isTenant: lease !== null });
  });
  useEffect(() => {
    if (isTargetReachable) openTarget();
  }, [isTargetReachable]);

  return selectMutation.mutate;
}
