import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';

export function FailedMessageActions({ onRetry, onDiscard }) {
  const { t } = useTranslation('messages');

  return (
    <View style={styles.row}>
      <Button label={t('discard')} variant="text" isSmall onPress={onDiscard} />
      <Button label={t('common:retry')} icon="refresh" variant="tonal" isSmall onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: 6,
  },
});
