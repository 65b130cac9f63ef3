import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/ServicesContext';
import { refetchAfterEvent } from '../../../services/queryCache';
import { useDeviceRegistration } from '../hooks/useDeviceRegistration';
import { useNotificationOpener } from '../hooks/useNotificationOpener';
import { PushPromptSheet } from './PushPromptSheet';

const OpenNotificationContext = createContext(null);

/** Sits above the navigator, so that opening a notification outlives a switch of account. */
export function NotificationProvider({ children }) {
  const { pushGateway, queryClient, sessionStore } = useServices();
  const { token, isChoicePending } = useStore(sessionStore);
  const account = useAccount();
  const openNotification = useNotificationOpener();
  const isSignedIn = token !== null;
  useDeviceRegistration({ isSignedIn });

  useEffect(() => {
    return pushGateway.onReceive(() => refetchAfterEvent(queryClient, 'notification.created'));
  }, [pushGateway, queryClient]);

  useEffect(() => {
    if (isSignedIn) return pushGateway.onOpen(openNotification);
  }, [isSignedIn, pushGateway, openNotification]);

  return (
    <OpenNotificationContext value={openNotification}>
      {children}
      {account && !isChoicePending && <PushPromptSheet />}
    </OpenNotificationContext>
  );
}

export function useOpenNotification() {
  return use(OpenNotificationContext);
}
