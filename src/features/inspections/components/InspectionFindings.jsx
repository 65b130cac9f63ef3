import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { LabeledRowGroup } from '../../../components/LabeledRowGroup';
import { ListRow } from '../../../components/ListRow';
import { ConditionChip } from './ConditionChip';
import { MeterRow } from './MeterRow';
import { Observation } from './Observation';
import { RoomCard } from './RoomCard';

/** The rooms, meter readings and keys of a report that has no comparison. */
export function InspectionFindings({ inspection }) {
  const { t } = useTranslation('inspections');

  return (
    <>
      {inspection.rooms.map(({ room, condition, notes, photos }, index) => (
        <RoomCard key={index} name={room} chip={<ConditionChip condition={condition} />}>
          <Observation notes={notes} photos={photos} />
        </RoomCard>
      ))}
      <LabeledRowGroup label={t('meters')}>
        {inspection.meterReadings.map((reading, index) => (
          <MeterRow key={index} reading={reading} />
        ))}
      </LabeledRowGroup>
      <LabeledRowGroup label={t('keys')}>
        {inspection.keys.map(({ label, count }, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon="key-outline" />}
            title={label}
            trailing={<AppText weight="bold">× {count}</AppText>}
          />
        ))}
      </LabeledRowGroup>
    </>
  );
}
