import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useFileActions } from '../../../hooks/useFileActions';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { CARD_GAP } from '../../../styles/metrics';

export function ReceiptActions({ receipt }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const file = { fileKey: receipt.fileKey, isKeptOffline: true };
  const fileActions = useFileActions(file);

  return (
    <>
      <Button
        label={t('receipt.view')}
        icon="receipt-text-outline"
        onPress={() => navigation.navigate('Pdf', { title: t('receipt.title'), file })}
      />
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
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: CARD_GAP },
  sideBySide: { flexDirection: 'row' },
  halfWidth: { flex: 1 },
});
