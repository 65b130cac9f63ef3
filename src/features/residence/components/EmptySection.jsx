import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';

export function EmptySection({ sectionName, icon, onPress }) {
  const { t } = useTranslation('residence');

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={icon} tone="neutral" />}
        title={t(`${sectionName}.empty.title`)}
        subtitle={t(`${sectionName}.empty.message`)}
        hasChevron={Boolean(onPress)}
        onPress={onPress}
      />
    </RowGroup>
  );
}
