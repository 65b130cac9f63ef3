import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Returns the function that removes the calling screen from the stack. `goBack` would remove the
 * top one, which is another screen when a notification was opened during a send.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
}
