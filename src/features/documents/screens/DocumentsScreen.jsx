import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { GroupedList } from '../../../components/GroupedList';
import { Screen } from '../../../components/Screen';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { usePreloadedInspections } from '../../inspections/hooks/inspectionQueries';
import { DocumentRow } from '../components/DocumentRow';
import { getGroupName, sortByGroup } from '../documentGroups';
import { useDocumentsQuery } from '../hooks/documentQueries';

export function DocumentsScreen({ navigation }) {
  const { t } = useTranslation('documents');
  const documentsQuery = useDocumentsQuery();
  const refreshControl = useRefreshControl(documentsQuery);
  usePreloadedInspections(documentsQuery.data?.items);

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
        sortItems={sortByGroup}
        getGroupLabel={(document) => t(`group.${getGroupName(document)}`)}
        renderRow={(document) => <DocumentRow document={document} />}
        emptyState={emptyState}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
