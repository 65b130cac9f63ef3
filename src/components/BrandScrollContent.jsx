import { cloneElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { ScrollContent } from './ScrollContent';

/** ScrollContent for a BrandBackdrop. A pull on iOS stretches the header instead of splitting it. */
export function BrandScrollContent({ refreshControl, children }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const headerRefreshControl = cloneElement(refreshControl, {
    tintColor: colors.onHeader,
    style: styles.refreshControl,
  });

  return (
    <ScrollContent refreshControl={headerRefreshControl}>
      <View style={[styles.overscroll, { top: -height, height, backgroundColor: colors.header }]} />
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  refreshControl: { zIndex: 1 },
  overscroll: { position: 'absolute', left: 0, right: 0 },
});
