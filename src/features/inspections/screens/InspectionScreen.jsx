import { useTranslation } from 'react-i18next';
import { hasVisibleData, QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { FormSkeleton } from '../../documents/components/FormSkeleton';
import { getDocumentFile } from '../../documents/documentFile';
import { InspectionReport } from '../components/InspectionReport';
import { RemarksForm } from '../components/RemarksForm';
import { useInspectionQuery } from '../hooks/useInspectionQuery';

export function InspectionScreen({ navigation, route }) {
  const { t } = useTranslation('inspections');
  const inspectionQuery = useInspectionQuery(route.params.inspectionId);
  const refreshControl = useRefreshControl(inspectionQuery);
  const isLoaded = hasVisibleData(inspectionQuery);
  const title = isLoaded ? t(`kind.${inspectionQuery.data.kind}`) : t('title');

  const pdfAction = {
    icon: 'file-pdf-box',
    label: t('openPdf'),
    onPress: () =>
      navigation.navigate('Pdf', { title, file: getDocumentFile(inspectionQuery.data) }),
  };

  function renderContent({ needsAction, documentId }) {
    const report = <InspectionReport inspectionQuery={inspectionQuery} />;
    if (!needsAction)
      return <ScrollContent refreshControl={refreshControl}>{report}</ScrollContent>;
    return (
      <RemarksForm documentId={documentId} refreshControl={refreshControl}>
        {report}
      </RemarksForm>
    );
  }

  return (
    <Screen title={title} exit="back" actions={isLoaded ? [pdfAction] : []}>
      <QueryContent query={inspectionQuery} skeleton={<FormSkeleton />}>
        {renderContent}
      </QueryContent>
    </Screen>
  );
}
