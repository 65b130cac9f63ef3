import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext';
import { getTargetRoute } from '../notificationTargets';

/** Returns the function that shows a push, unless it is a reply in the thread being read. */
export function usePushPresenter() {
  const { pushGateway, sessionStore } = useServices();
  const navigation = useNavigation();

  return useCallback(
    (message) => {
      const { name, params } = getTargetRoute(message);
      const currentRoute = navigation.getCurrentRoute();
      const isTargetOnScreen =
        AppState.currentState !== 'background' &&
        message.userId === sessionStore.getState().userId &&
        currentRoute.name === name &&
        isEqual(currentRoute.params, params);

      if (message.kind !== 'reply' || !isTargetOnScreen) pushGateway.deliverMessage(message);
    },
    [navigation, pushGateway, sessionStore],
  );
}
