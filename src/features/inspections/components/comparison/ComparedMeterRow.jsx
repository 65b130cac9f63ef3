import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { IconTile } from '../../../../components/IconTile';
import { ListRow } from '../../../../components/ListRow';
import { formatMeterValue, METER_ICONS } from '../../meterReadings';
import { PairColumns } from './PairColumns';

export function ComparedMeterRow({ pair }) {
  const { t, i18n } = useTranslation('inspections');
  const { type } = pair.moveOut ?? pair.moveIn;

  function renderReading({ serialNumber, ...reading }) {
    return (
      <>
        <AppText weight="bold">{formatMeterValue(reading, i18n.language)}</AppText>
        {serialNumber !== null && (
          <AppText variant="caption" color="tertiaryText">
            {t('serialNumber', { serialNumber })}
          </AppText>
        )}
      </>
    );
  }

  return (
    <ListRow leading={<IconTile icon={METER_ICONS[type]} />} title={t(`meter.${type}`)}>
      <PairColumns pair={pair} renderItem={renderReading} />
    </ListRow>
  );
}
