import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';

const SIDES = ['moveIn', 'moveOut'];

/** The move-in and move-out items of `pair` side by side, or stacked in the compact layout. */
export function PairColumns({ pair, renderItem, renderChip }) {
  const { t } = useTranslation('inspections');
  const isCompact = useIsCompactLayout();

  return (
    <View style={[styles.sides, !isCompact && styles.sideBySide]}>
      {SIDES.map((side) => (
        <View key={side} style={[styles.side, !isCompact && styles.column]}>
          <View style={styles.heading}>
            <AppText variant="overline" color="tertiaryText" style={styles.label}>
              {t(`comparison.${side}`)}
            </AppText>
            {pair[side] && renderChip?.(pair[side])}
          </View>
          {pair[side] ? (
            renderItem(pair[side])
          ) : (
            <AppText color="tertiaryText">{t('comparison.notRecorded')}</AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { gap: 14 },
  sideBySide: { flexDirection: 'row' },
  side: { gap: 4 },
  column: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  // As high as a chip, so that both columns start on the same line.
  label: { paddingVertical: 4 },
});
