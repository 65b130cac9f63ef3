import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';

const METER_ICONS = {
  electricity: 'flash-outline',
  gas: 'meter-gas-outline',
  cold_water: 'water-outline',
  hot_water: 'water-thermometer-outline',
  heating: 'radiator',
};
const UNIT_SYMBOLS = { kWh: 'kWh', m3: 'm³' };

export function MeterRow({ reading: { type, value, unit, serialNumber } }) {
  const { t, i18n } = useTranslation('inspections');
  return (
    <ListRow
      leading={<IconTile icon={METER_ICONS[type]} />}
      title={t(`meter.${type}`)}
      subtitle={serialNumber && t('serialNumber', { serialNumber })}
      detail={
        <AppText weight="bold">
          {value.toLocaleString(i18n.language)} {UNIT_SYMBOLS[unit]}
        </AppText>
      }
    />
  );
}
