import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { formatMeterValue, METER_ICONS } from '../meterReadings';

export function MeterRow({ reading: { type, value, unit, serialNumber } }) {
  const { t, i18n } = useTranslation('inspections');
  return (
    <ListRow
      leading={<IconTile icon={METER_ICONS[type]} />}
      title={t(`meter.${type}`)}
      subtitle={serialNumber && t('serialNumber', { serialNumber })}
      detail={<AppText weight="bold">{formatMeterValue({ value, unit }, i18n.language)}</AppText>}
    />
  );
}
