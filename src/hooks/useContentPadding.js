import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RAISED_TAB_CLEARANCE, SCREEN_PADDING } from '../styles/metrics';

/** The padding that keeps scrolling content clear of the raised Home button or the home bar. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: SCREEN_PADDING,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + (isInTab ? RAISED_TAB_CLEARANCE : insets.bottom),
  };
}
