import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { RATING_LIMITS } from '../incidentRules';

const SCORES = range(1, RATING_LIMITS.maxScore + 1);

export function StarRating({ value = 0, onChange }) {
  const { t } = useTranslation('incidents', { keyPrefix: 'rating' });

  return (
    <View role="radiogroup" aria-label={t('title')} style={styles.row}>
      {SCORES.map((score) => (
        <Touchable
          key={score}
          role="radio"
          aria-label={t('scoreLabel', { ...RATING_LIMITS, score, name: t(`scores.${score}`) })}
          aria-checked={score === value}
          onPress={() => onChange(score)}
          style={styles.star}
        >
          <Icon
            name={score <= value ? 'star' : 'star-outline'}
            size={34}
            color={score <= value ? 'brandText' : 'tertiaryText'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 4 },
  star: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  },
});
