import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { AsOfTag } from '../../../components/AsOfTag';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { InspectionSummary } from './InspectionSummary';
import { MeterRow } from './MeterRow';
import { RoomCard } from './RoomCard';
import { SignerRow } from './SignerRow';

function LabeledRows({ label, children }) {
  if (children.length === 0) return null;
  return (
    <View>
      <SectionLabel label={label} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

export function InspectionReport({ inspectionQuery }) {
  const { t } = useTranslation('inspections');
  const inspection = inspectionQuery.data;
  const signers = [...inspection.signatures, ...inspection.awaitedSigners];

  return (
    <>
      <AsOfTag query={inspectionQuery} />
      <InspectionSummary inspection={inspection} />
      {inspection.rooms.map((room, index) => (
        <RoomCard key={index} room={room} />
      ))}
      <LabeledRows label={t('meters')}>
        {inspection.meterReadings.map((reading, index) => (
          <MeterRow key={index} reading={reading} />
        ))}
      </LabeledRows>
      <LabeledRows label={t('keys')}>
        {inspection.keys.map(({ label, count }, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon="key-outline" />}
            title={label}
            trailing={<AppText weight="bold">× {count}</AppText>}
          />
        ))}
      </LabeledRows>
      <LabeledRows label={t('signatures')}>
        {signers.map((signer, index) => (
          <SignerRow key={index} signer={signer} />
        ))}
      </LabeledRows>
    </>
  );
}
