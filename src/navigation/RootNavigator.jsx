import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment } from 'react';
import { useStore } from 'zustand';
import { InterruptedPickRecovery } from '../components/attachments/InterruptedPickRecovery';
import { useAccount, useLease } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { SubmissionDraftCleanup } from '../features/documents/components/SubmissionDraftCleanup';
import { NotificationProvider } from '../features/notifications/components/NotificationProvider';
import { usePushPresenter } from '../features/notifications/hooks/usePushPresenter';
import { useLocaleSync } from '../features/settings/hooks/useLocaleSync';
import { useServerSync } from '../hooks/useServerSync';
import {
  ACCOUNT_CHOICE_SCREENS,
  ACCOUNT_LOADING_SCREENS,
  APPLICANT_SCREENS,
  SIGN_IN_SCREENS,
  TENANT_SCREENS,
} from './screens';

const Stack = createNativeStackNavigator();

function selectScreens({ session, account, lease }) {
  if (!session.token) return SIGN_IN_SCREENS;
  if (!account) return ACCOUNT_LOADING_SCREENS;
  if (session.isChoicePending) return ACCOUNT_CHOICE_SCREENS;
  return lease ? TENANT_SCREENS : APPLICANT_SCREENS;
}

export function RootNavigator() {
  const session = useStore(useServices().sessionStore);
  const account = useAccount();
  const lease = useLease();
  useServerSync({ onPush: usePushPresenter() });
  useLocaleSync();

  return (
    <NotificationProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* A new key unmounts every screen of the previous account or lease. */}
        <Stack.Group navigationKey={`${account?.id} ${lease?.id}`}>
          {selectScreens({ session, account, lease }).map((screen) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {account && (
        <Fragment key={account.id}>
          <InterruptedPickRecovery />
          <SubmissionDraftCleanup />
        </Fragment>
      )}
    </NotificationProvider>
  );
}
