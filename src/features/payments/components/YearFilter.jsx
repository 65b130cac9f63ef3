import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { SCREEN_PADDING } from '../../../styles/metrics';

export function YearFilter({ years, selectedYear, onChange }) {
  const { t } = useTranslation('payments');

  return (
    <ScrollView
      role="radiogroup"
      aria-label={t('statement.yearFilter')}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[null, ...years].map((year) => (
        <ChoiceChip
          key={year}
          label={year ? String(year) : t('statement.allYears')}
          isSelected={year === selectedYear}
          onPress={() => onChange(year)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_PADDING },
  chips: { gap: 8, paddingHorizontal: SCREEN_PADDING },
});
