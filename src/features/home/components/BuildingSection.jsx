import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { EventRow } from '../../residence/components/EventRow';

export function BuildingSection({ home }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openResidence = () => navigation.navigate('Residence');

  return (
    <Section title={t('building.title')} actionLabel={t('common:seeAll')} onAction={openResidence}>
      <RowGroup>
        {home.nextEvent ? (
          <EventRow event={home.nextEvent} onPress={openResidence} />
        ) : (
          <ListRow
            leading={<IconTile icon="office-building-outline" />}
            title={home.lease.residenceName}
            subtitle={t('building.summary')}
            hasChevron
            onPress={openResidence}
          />
        )}
      </RowGroup>
    </Section>
  );
}
