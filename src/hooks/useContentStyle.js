import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RAISED_TAB_CLEARANCE, SCREEN_PADDING } from '../styles/metrics';

/** The `contentContainerStyle` that keeps content clear of the raised Home button or the home bar. */
export function useContentStyle() {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    // On iOS, pull to refresh does not start from the area below the content.
    flexGrow: 1,
    paddingTop: SCREEN_PADDING,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + (isInTab ? RAISED_TAB_CLEARANCE : insets.bottom),
  };
}
