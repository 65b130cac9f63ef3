import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../components/IconTile';
import { ListRow } from '../../../../components/ListRow';
import { RowGroup } from '../../../../components/RowGroup';
import { useFormatters } from '../../../../hooks/useFormatters';

export function AddendumPrompt({ inspection }) {
  const { t } = useTranslation('inspections');
  const { formatLongDate } = useFormatters();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="note-plus-outline" tone="info" />}
        title={t('addendum.add')}
        subtitle={t('addendum.deadline', { date: formatLongDate(inspection.addendumDeadline) })}
        hasChevron
        onPress={() => navigation.navigate('NewAddendum', { inspectionId: inspection.id })}
      />
    </RowGroup>
  );
}
