import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { getVisibleData } from '../../../services/queryCache';
import { FormSkeleton } from '../../documents/components/FormSkeleton';
import { getDocumentFile } from '../../documents/documentFile';
import { InspectionReport } from '../components/InspectionReport';
import { RemarksForm } from '../components/RemarksForm';
import { useInspectionQuery } from '../hooks/inspectionQueries';

export function InspectionScreen({ navigation, route }) {
  const { t } = useTranslation('inspections');
  const inspectionQuery = useInspectionQuery(route.params.inspectionId);
  const refreshControl = useRefreshControl(inspectionQuery);
  const inspection = getVisibleData(inspectionQuery);
  const title = inspection ? t(`kind.${inspection.kind}`) : t('title');

  const pdfAction = {
    icon: 'file-pdf-box',
    label: t('openPdf'),
    onPress: () => navigation.navigate('Pdf', { title, file: getDocumentFile(inspection) }),
  };

  function renderContent({ needsAction, documentId }) {
    const report = <InspectionReport inspectionQuery={inspectionQuery} />;
    if (!needsAction) {
      return <ScrollContent refreshControl={refreshControl}>{report}</ScrollContent>;
    }
    return (
      <RemarksForm documentId={documentId} refreshControl={refreshControl}>
        {report}
      </RemarksForm>
    );
  }

  return (
    <Screen title={title} exit="back" actions={inspection ? [pdfAction] : []}>
      <QueryContent query={inspectionQuery} skeleton={<FormSkeleton />}>
        {renderContent}
      </QueryContent>
    </Screen>
  );
}
