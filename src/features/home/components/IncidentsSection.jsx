import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { IncidentRow } from '../../incidents/components/IncidentRow';

export function IncidentsSection({ home }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { openIncidents, lease } = home;
  if (openIncidents.length === 0 && lease.status === 'ended') return null;

  return (
    <Section
      title={t('incidents.title')}
      actionLabel={t('common:seeAll')}
      onAction={() => navigation.navigate('Incidents')}
    >
      <RowGroup>
        {openIncidents.map((incident) => (
          <IncidentRow key={incident.id} incident={incident} isSmall />
        ))}
        {openIncidents.length === 0 && (
          <ListRow
            leading={<IconTile icon="camera-plus-outline" />}
            title={t('incidents.none')}
            subtitle={t('incidents.report')}
            hasChevron
            onPress={() => navigation.navigate('NewIncident')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
