import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';
import { RADII } from '../styles/metrics';

/** One row's share of a card. Virtualized lists use it directly, since they mount rows one by one. */
export function RowGroupCell({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...viewProps }) {
  const rows = Children.toArray(children);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <RowGroupCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupCell>
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cell: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  });
