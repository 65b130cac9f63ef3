import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { FormSkeleton } from '../../documents/components/FormSkeleton';
import { AddendumForm } from '../components/addenda/AddendumForm';
import { useInspectionQuery } from '../hooks/inspectionQueries';

export function NewAddendumScreen({ route }) {
  const { t } = useTranslation('inspections');
  const closeScreen = useCloseScreen();
  const inspectionQuery = useInspectionQuery(route.params.inspectionId);

  return (
    <Screen title={t('addendum.title')} exit="close">
      <QueryContent query={inspectionQuery} skeleton={<FormSkeleton />}>
        {(inspection) => <AddendumForm inspection={inspection} onSent={closeScreen} />}
      </QueryContent>
    </Screen>
  );
}
