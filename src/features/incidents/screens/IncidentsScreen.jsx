import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { GroupedList } from '../../../components/GroupedList';
import { Screen } from '../../../components/Screen';
import { useLease } from '../../../contexts/AccountContext';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { CARD_GAP } from '../../../styles/metrics';
import { IncidentRow } from '../components/IncidentRow';
import { useIncidentsQuery } from '../hooks/incidentQueries';

export function IncidentsScreen({ navigation }) {
  const { t } = useTranslation('incidents');
  const query = useIncidentsQuery();
  const refreshControl = useRefreshControl(query);
  const leaseStatus = useLease().status;
  const isEmpty = query.data?.items.length === 0;

  const newIncidentButton = leaseStatus === 'active' && (
    <Button
      label={t('newIncident')}
      icon="camera-plus-outline"
      onPress={() => navigation.navigate('NewIncident')}
      style={styles.button}
    />
  );

  return (
    <Screen title={t('common:tabs.Incidents')}>
      <GroupedList
        query={query}
        getGroupLabel={({ status }) => t(status === 'resolved' ? 'groups.resolved' : 'groups.open')}
        renderRow={(incident) => <IncidentRow incident={incident} />}
        header={!isEmpty && newIncidentButton}
        emptyState={{
          icon: 'home-heart',
          title: t(`empty.${leaseStatus}.title`),
          message: t(`empty.${leaseStatus}.message`),
          children: newIncidentButton,
        }}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: CARD_GAP },
});
