import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { SCREEN_PADDING } from '../../../styles/metrics';

const WARNING_CHARACTER_COUNT = 200;

/** Appears when at most WARNING_CHARACTER_COUNT characters remain. */
export function CharacterCounter({ count, maxCount }) {
  const { t } = useTranslation('messages');
  const hasLargeText = useHasLargeText();
  if (maxCount - count > WARNING_CHARACTER_COUNT) return null;

  const isTooLong = count > maxCount;
  return (
    <View style={styles.row}>
      <View style={hasLargeText ? styles.fullWidthError : styles.error}>
        <FieldError message={isTooLong && t('composer.tooLong')} />
      </View>
      <AppText variant="caption" weight="bold" color={isTooLong ? 'dangerText' : 'tertiaryText'}>
        {`${count} / ${maxCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: SCREEN_PADDING,
  },
  error: { flex: 1 },
  fullWidthError: { width: '100%' },
});
