import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { isOfflineError } from '../../../services/apiError';

/** An ErrorState that fits in the preview. */
export function PreviewError({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <AppText weight="semiBold" align="center">
        {t(isOfflineError(error) ? 'states.offline.title' : 'states.failed.title')}
      </AppText>
      <Button label={t('retry')} icon="refresh" isSmall onPress={() => onRetry()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
});
