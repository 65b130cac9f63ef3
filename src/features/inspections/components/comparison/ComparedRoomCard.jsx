import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusChip } from '../../../../components/StatusChip';
import { useStyles } from '../../../../contexts/ThemeContext';
import { CHANGE_STYLES } from '../../inspectionStyles';
import { ConditionChip } from '../ConditionChip';
import { Observation } from '../Observation';
import { RoomCard } from '../RoomCard';
import { PairColumns } from './PairColumns';

export function ComparedRoomCard({ pair }) {
  const { t } = useTranslation('inspections');
  const styles = useStyles(createStyles);
  const { moveIn, moveOut, change } = pair;

  return (
    <RoomCard
      name={(moveOut ?? moveIn).room}
      chip={<StatusChip {...CHANGE_STYLES[change]} label={t(`comparison.change.${change}`)} />}
    >
      <View style={styles.divider} />
      <PairColumns
        pair={pair}
        renderChip={({ condition }) => <ConditionChip condition={condition} />}
        renderItem={({ notes, photos }) => (
          <View style={styles.observation}>
            <Observation notes={notes} photos={photos} />
          </View>
        )}
      />
    </RoomCard>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    divider: { height: 1, marginVertical: 6, backgroundColor: colors.border },
    // Photos come first, so that those of both reports line up whatever the length of the notes.
    observation: { flexDirection: 'column-reverse', gap: 8 },
  });
