import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { ThreadSkeleton } from './ThreadSkeleton';

export function OlderMessagesLoader({ error, onRetry }) {
  const { t } = useTranslation('messages');
  const { getErrorMessage } = useErrorMessages();
  if (!error) return <ThreadSkeleton isInline />;

  return (
    <View style={styles.failure}>
      <AppText variant="caption" color="tertiaryText" align="center">
        {getErrorMessage(error)}
      </AppText>
      <Button label={t('loadOlder')} icon="refresh" variant="tonal" isSmall onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center', gap: 8 },
});
