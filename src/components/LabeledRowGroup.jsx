import { Children } from 'react';
import { View } from 'react-native';
import { RowGroup } from './RowGroup';
import { SectionLabel } from './SectionLabel';

/** A RowGroup under its SectionLabel. Without rows, it renders nothing. */
export function LabeledRowGroup({ label, note, children, ...groupProps }) {
  if (Children.count(children) === 0) return null;

  return (
    <View>
      <SectionLabel label={label} note={note} />
      <RowGroup {...groupProps}>{children}</RowGroup>
    </View>
  );
}
