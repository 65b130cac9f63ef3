import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';

const EXPORTS = [
  { name: 'rentProof', screen: 'RentProof', icon: 'file-certificate-outline' },
  { name: 'statementExport', screen: 'StatementExport', icon: 'file-table-outline' },
];

export function ExportSheet({ isVisible, onClose }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();

  function openScreen(screen) {
    onClose();
    navigation.navigate(screen);
  }

  return (
    <BottomSheet label={t('exports.title')} isVisible={isVisible} onClose={onClose}>
      <AppText role="heading" variant="section">
        {t('exports.title')}
      </AppText>
      <RowGroup>
        {EXPORTS.map(({ name, screen, icon }) => (
          <ListRow
            key={name}
            aria-label={`${t(`${name}.title`)}, ${t(`${name}.summary`)}`}
            leading={<IconTile icon={icon} />}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.summary`)}
            hasChevron
            onPress={() => openScreen(screen)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
