import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { DocumentRow } from '../../documents/components/DocumentRow';
import { IncidentRow } from '../../incidents/components/IncidentRow';
import { EventRow } from '../../residence/components/EventRow';

export function TodoSection({ home }) {
  const { t } = useTranslation('home');
  if (home.pendingDocuments.length === 0) return null;

  return (
    <Section title={t('todo')}>
      <RowGroup>
        {home.pendingDocuments.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowGroup>
    </Section>
  );
}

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
