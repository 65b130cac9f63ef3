import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { describeError } from '../../../components/ErrorMessage';
import { Icon } from '../../../components/Icon';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { TONES } from '../../../styles/palette';

/** An ErrorState that fits in the preview. */
export function PreviewError({ error, onRetry }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { key, icon, tone } = describeError(error);

  return (
    <View style={styles.container}>
      {!hasLargeText && <Icon name={icon} size={32} color={TONES[tone].text} />}
      <AppText weight="semiBold" align="center" style={styles.title}>
        {t(`states.${key}.title`)}
      </AppText>
      <Button label={t('retry')} icon="refresh" isSmall onPress={() => onRetry()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  title: { marginBottom: 8 },
});
