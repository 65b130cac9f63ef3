import { useNavigation } from '@react-navigation/native';
import { countBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../../components/IconTile';
import { ListRow } from '../../../../components/ListRow';
import { RowGroup } from '../../../../components/RowGroup';
import { StatusChip } from '../../../../components/StatusChip';
import { useFormatters } from '../../../../hooks/useFormatters';
import { CARD_PADDING } from '../../../../styles/metrics';
import { joinDetails } from '../../../../utils/text';
import { CHANGE_STYLES } from '../../inspectionStyles';

/** Counts the rooms by change, and opens the move-in report. */
export function ComparisonSummary({ comparison: { moveInId, moveInDate, rooms, addenda } }) {
  const { t } = useTranslation('inspections');
  const { formatLongDate } = useFormatters();
  const navigation = useNavigation();
  const roomCounts = countBy(rooms, (room) => room.change);
  const changes = Object.keys(CHANGE_STYLES).filter((change) => change in roomCounts);

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="compare-horizontal" />}
        title={t('comparison.title')}
        subtitle={joinDetails(
          formatLongDate(moveInDate),
          addenda.length > 0 && t('addendum.count', { count: addenda.length }),
        )}
        hasChevron
        onPress={() => navigation.push('Inspection', { inspectionId: moveInId })}
      />
      <View style={styles.chips}>
        {changes.map((change) => (
          <StatusChip
            key={change}
            {...CHANGE_STYLES[change]}
            label={t(`comparison.roomCount.${change}`, { count: roomCounts[change] })}
          />
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: CARD_PADDING },
});
