import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AsOfTag } from '../../../components/AsOfTag';
import { BrandBackdrop } from '../../../components/BrandBackdrop';
import { BrandScrollContent } from '../../../components/BrandScrollContent';
import { QueryContent } from '../../../components/QueryContent';
import { StateMessage } from '../../../components/StateMessage';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { SCREEN_PADDING } from '../../../styles/metrics';
import { useDocumentsQuery } from '../../documents/hooks/documentQueries';
import { useApplicationQuery } from '../hooks/applicationQueries';
import { ApplicationCard } from './ApplicationCard';
import { ApplicationSkeleton } from './ApplicationSkeleton';
import { DecisionCard } from './DecisionCard';
import { MessageLandlordButton } from './MessageLandlordButton';
import { PieceList } from './PieceList';

/** The newest application in each of its states, above `children`. */
export function ApplicationContent({ children }) {
  const { t } = useTranslation('application');
  const applicationQuery = useApplicationQuery();
  // The list of documents also lets each piece open offline.
  const refreshControl = useRefreshControl(applicationQuery, useDocumentsQuery());

  function renderApplication(application) {
    if (!application) {
      return (
        <View style={styles.emptyState}>
          <AsOfTag query={applicationQuery} />
          <StateMessage
            icon="clipboard-text-clock-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <MessageLandlordButton />
          </StateMessage>
        </View>
      );
    }
    return (
      <>
        <BrandBackdrop />
        <DecisionCard status={application.status} />
        <ApplicationCard applicationQuery={applicationQuery} />
        <PieceList application={application} />
      </>
    );
  }

  return (
    <QueryContent query={applicationQuery} skeleton={<ApplicationSkeleton />}>
      {(application) => (
        <BrandScrollContent refreshControl={refreshControl}>
          {renderApplication(application)}
          {children}
        </BrandScrollContent>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 1, justifyContent: 'center', gap: 24, padding: SCREEN_PADDING },
});
