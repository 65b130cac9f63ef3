import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';

const FORMAT_ICONS = { pdf: 'file-document-outline', csv: 'file-table-outline' };

export function ExportFormatField({ value, onChange }) {
  const { t } = useTranslation('payments');

  return (
    <View>
      <SectionLabel label={t('exports.format')} />
      <RowGroup role="radiogroup" aria-label={t('exports.format')}>
        {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
          <ListRow
            key={format}
            role="radio"
            aria-label={`${t(`exports.${format}.name`)}, ${t(`exports.${format}.purpose`)}`}
            aria-checked={format === value}
            leading={<IconTile icon={icon} />}
            title={t(`exports.${format}.name`)}
            subtitle={t(`exports.${format}.purpose`)}
            trailing={
              format === value ? (
                <Icon name="radiobox-marked" color="brandText" />
              ) : (
                <Icon name="radiobox-blank" color="tertiaryText" />
              )
            }
            onPress={() => onChange(format)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
