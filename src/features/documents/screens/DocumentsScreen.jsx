import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { GroupedList } from '../../../components/GroupedList';
import { Screen } from '../../../components/Screen';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { CARD_GAP } from '../../../styles/metrics';
import { OpenApplicationRow } from '../../application/components/OpenApplicationRow';
import { usePreloadedInspections } from '../../inspections/hooks/inspectionQueries';
import { DocumentRow } from '../components/DocumentRow';
import { getGroupName, sortByGroup } from '../documentGroups';
import { useDocumentsQuery } from '../hooks/documentQueries';

export function DocumentsScreen({ navigation }) {
  const { t } = useTranslation('documents');
  const documentsQuery = useDocumentsQuery();
  const refreshControl = useRefreshControl(documentsQuery);
  const documents = documentsQuery.data?.items ?? [];
  const hasPieces = documents.some((document) => document.applicationId !== null);
  usePreloadedInspections(documents);

  const emptyState = {
    icon: 'folder-open-outline',
    title: t('empty.title'),
    message: t('empty.message'),
    children: (
      <Button
        label={t('empty.action')}
        variant="tonal"
        onPress={() => navigation.navigate('Messages')}
      />
    ),
  };

  return (
    <Screen title={t('common:tabs.Documents')}>
      <GroupedList
        query={documentsQuery}
        header={hasPieces && <OpenApplicationRow style={styles.application} />}
        sortItems={sortByGroup}
        getGroupLabel={(document) => t(`group.${getGroupName(document)}`)}
        renderRow={(document) => <DocumentRow document={document} />}
        emptyState={emptyState}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  application: { marginBottom: CARD_GAP },
});
