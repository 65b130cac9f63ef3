import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { FormSkeleton } from '../../documents/components/FormSkeleton';
import { AddendumForm } from '../components/addenda/AddendumForm';
import { useInspectionQuery } from '../hooks/inspectionQueries';

export function NewAddendumScreen({ navigation, route }) {
  const { t } = useTranslation('inspections');
  const inspectionQuery = useInspectionQuery(route.params.inspectionId);

  return (
    <Screen title={t('addendum.title')} exit="close">
      <QueryContent query={inspectionQuery} skeleton={<FormSkeleton />}>
        {(inspection) => (
          <AddendumForm inspection={inspection} onSent={() => navigation.goBack()} />
        )}
      </QueryContent>
    </Screen>
  );
}
