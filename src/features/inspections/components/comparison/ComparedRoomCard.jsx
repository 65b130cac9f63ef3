import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../../components/StatusChip';
import { CHANGE_STYLES } from '../../inspectionStyles';
import { ConditionChip } from '../ConditionChip';
import { Observation } from '../Observation';
import { RoomCard } from '../RoomCard';
import { PairColumns } from './PairColumns';

export function ComparedRoomCard({ pair }) {
  const { t } = useTranslation('inspections');
  const { moveIn, moveOut, change } = pair;

  return (
    <RoomCard
      name={(moveOut ?? moveIn).room}
      chip={<StatusChip {...CHANGE_STYLES[change]} label={t(`comparison.change.${change}`)} />}
    >
      <PairColumns
        pair={pair}
        renderChip={({ condition }) => <ConditionChip condition={condition} />}
        renderItem={({ notes, photos }) => <Observation notes={notes} photos={photos} />}
      />
    </RoomCard>
  );
}
