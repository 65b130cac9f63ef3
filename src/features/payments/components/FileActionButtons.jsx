import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useFileActions } from '../../../hooks/useFileActions';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { CARD_GAP } from '../../../styles/metrics';

export function FileActionButtons({ file }) {
  const isCompact = useIsCompactLayout();
  const fileActions = useFileActions(file);

  return (
    <View style={[styles.actions, !isCompact && styles.sideBySide]}>
      {fileActions.map((action) => (
        <Button
          key={action.icon}
          variant="tonal"
          style={!isCompact && styles.halfWidth}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: CARD_GAP },
  sideBySide: { flexDirection: 'row' },
  halfWidth: { flex: 1 },
});
