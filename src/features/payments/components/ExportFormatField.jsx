import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { LabeledRowGroup } from '../../../components/LabeledRowGroup';
import { RadioRow } from '../../../components/RadioRow';

const FORMAT_ICONS = { pdf: 'file-document-outline', csv: 'file-table-outline' };

export function ExportFormatField({ value, onChange }) {
  const { t } = useTranslation('payments');

  return (
    <LabeledRowGroup label={t('exports.format')} role="radiogroup" aria-label={t('exports.format')}>
      {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
        <RadioRow
          key={format}
          aria-label={`${t(`exports.${format}.name`)}, ${t(`exports.${format}.purpose`)}`}
          leading={<IconTile icon={icon} />}
          title={t(`exports.${format}.name`)}
          subtitle={t(`exports.${format}.purpose`)}
          isSelected={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </LabeledRowGroup>
  );
}
