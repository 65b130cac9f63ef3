import { useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useIsInForeground } from '../../../hooks/useIsInForeground';

/** `permission` is "granted", "undetermined" or "denied", and null until it has been read. */
export function usePushPermission() {
  const { pushGateway } = useServices();
  const isInForeground = useIsInForeground();
  const [permission, setPermission] = useState(null);

  // The user can change it in the system settings while the app is in the background.
  useEffect(() => {
    if (isInForeground) pushGateway.getPermission().then(setPermission);
  }, [isInForeground, pushGateway]);

  async function requestPermission() {
    await pushGateway.requestPermission();
    setPermission(await pushGateway.getPermission());
  }

  return { permission, requestPermission };
}
