import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAccount } from '../../../contexts/AccountContext';
import { DataExportRow } from '../components/DataExportRow';
import { DeletionEffects } from '../components/DeletionEffects';
import { PendingDeletionNotice } from '../components/PendingDeletionNotice';
import { RequestDeletionButton } from '../components/RequestDeletionButton';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const { deletionRequest, landlord } = useAccount();

  return (
    <Screen title={t('title')} exit="back">
      <ScrollContent>
        {deletionRequest ? (
          <PendingDeletionNotice deletionRequest={deletionRequest} />
        ) : (
          <Notice icon="clock-outline" message={t('deadline', { landlordName: landlord.name })} />
        )}
        <RowGroup>
          <DataExportRow />
        </RowGroup>
        <DeletionEffects />
      </ScrollContent>
      {!deletionRequest && (
        <ScreenFooter>
          <RequestDeletionButton />
        </ScreenFooter>
      )}
    </Screen>
  );
}
