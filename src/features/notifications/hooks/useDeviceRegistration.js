import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext';
import { useIsOffline } from '../../../hooks/useIsOffline';

/** Registers the phone for pushes while signed in, and removes its banners at sign-out. */
export function useDeviceRegistration({ isSignedIn }) {
  const { notificationsApi, pushGateway } = useServices();
  const isOffline = useIsOffline();

  const { mutate: registerDevice } = useMutation({
    mutationFn: async () =>
      notificationsApi.registerDevice({
        token: await pushGateway.register(),
        platform: Platform.OS,
      }),
  });

  useEffect(() => {
    if (!isSignedIn) pushGateway.dismissAll();
    else if (!isOffline) registerDevice();
  }, [isSignedIn, isOffline, pushGateway, registerDevice]);
}
