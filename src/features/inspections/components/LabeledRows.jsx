import { View } from 'react-native';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';

/** `children` is an array of rows. An empty one hides the label too. */
export function LabeledRows({ label, children }) {
  if (children.length === 0) return null;
  return (
    <View>
      <SectionLabel label={label} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
