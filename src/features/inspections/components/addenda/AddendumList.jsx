import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../../components/IconTile';
import { LabeledRowGroup } from '../../../../components/LabeledRowGroup';
import { ListRow } from '../../../../components/ListRow';
import { useAccount } from '../../../../contexts/AccountContext';
import { useFormatters } from '../../../../hooks/useFormatters';
import { CARD_PADDING } from '../../../../styles/metrics';
import { Observation } from '../Observation';

export function AddendumList({ label, addenda }) {
  const { t } = useTranslation('inspections');
  const { formatLongDate } = useFormatters();
  const account = useAccount();

  function formatAuthor({ userId, fullName }) {
    if (userId === account.id) return t('you', { name: fullName });
    return fullName ?? t('common:formerTenant');
  }

  return (
    <LabeledRowGroup label={label}>
      {addenda.map((addendum) => (
        <View key={addendum.id}>
          <ListRow
            leading={<IconTile icon="note-edit-outline" />}
            title={formatAuthor(addendum)}
            subtitle={t('addendum.addedOn', { date: formatLongDate(addendum.date) })}
          />
          <View style={styles.content}>
            <Observation notes={addendum.text} photos={addendum.photos} />
          </View>
        </View>
      ))}
    </LabeledRowGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, padding: CARD_PADDING, paddingTop: 0 },
});
