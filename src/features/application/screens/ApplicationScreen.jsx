import { useTranslation } from 'react-i18next';
import { AsOfTag } from '../../../components/AsOfTag';
import { BrandBackdrop } from '../../../components/BrandBackdrop';
import { BrandScreen } from '../../../components/BrandScreen';
import { CenteredContent } from '../../../components/CenteredContent';
import { QueryContent } from '../../../components/QueryContent';
import { ScrollContent } from '../../../components/ScrollContent';
import { StateMessage } from '../../../components/StateMessage';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { buildPreloadOptions } from '../../../services/queryCache';
import { useDocumentsQuery } from '../../documents/hooks/documentQueries';
import { useNotificationsAction } from '../../notifications/hooks/useNotificationsAction';
import { ApplicationCard } from '../components/ApplicationCard';
import { ApplicationSkeleton } from '../components/ApplicationSkeleton';
import { DecisionCard } from '../components/DecisionCard';
import { MessageLandlordButton } from '../components/MessageLandlordButton';
import { PieceList } from '../components/PieceList';
import { useApplicationQuery } from '../hooks/applicationQueries';

export function ApplicationScreen() {
  const { t } = useTranslation('application');
  const applicationQuery = useApplicationQuery();
  const refreshControl = useRefreshControl(applicationQuery);
  const notificationsAction = useNotificationsAction();
  useDocumentsQuery(buildPreloadOptions(Boolean(applicationQuery.data)));

  function renderContent(application) {
    if (!application) {
      return (
        <CenteredContent refreshControl={refreshControl}>
          <AsOfTag query={applicationQuery} />
          <StateMessage
            icon="clipboard-text-clock-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <MessageLandlordButton />
          </StateMessage>
        </CenteredContent>
      );
    }
    return (
      <ScrollContent refreshControl={refreshControl}>
        <BrandBackdrop />
        <DecisionCard status={application.status} />
        <ApplicationCard applicationQuery={applicationQuery} />
        <PieceList application={application} />
      </ScrollContent>
    );
  }

  return (
    <BrandScreen actions={[notificationsAction]}>
      <QueryContent query={applicationQuery} skeleton={<ApplicationSkeleton />}>
        {renderContent}
      </QueryContent>
    </BrandScreen>
  );
}
