import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { AsOfTag } from '../../../components/AsOfTag';
import { QueryContent } from '../../../components/QueryContent';
import { ResultState } from '../../../components/ResultState';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { TransferFields } from '../components/TransferFields';
import { TransferNotices } from '../components/TransferNotices';
import { TransferQrCode } from '../components/TransferQrCode';
import { useBankTransferQuery } from '../hooks/paymentQueries';

function TransferContent({ transferQuery }) {
  const { t } = useTranslation('payments');
  const refreshControl = useRefreshControl(transferQuery);
  const { details } = transferQuery.data;
  if (!details) {
    return (
      <ResultState
        icon="bank-off-outline"
        tone="neutral"
        title={t('transfer.unavailable.title')}
        message={t('transfer.unavailable.message')}
      />
    );
  }

  return (
    <ScrollContent refreshControl={refreshControl}>
      <AsOfTag query={transferQuery} />
      <TransferNotices details={details} />
      <TransferFields details={details} />
      {details.qrCodeSvg && <TransferQrCode svg={details.qrCodeSvg} />}
      <AppText variant="caption" color="tertiaryText" align="center">
        {t('transfer.receiptHint')}
      </AppText>
    </ScrollContent>
  );
}

export function BankTransferScreen() {
  const { t } = useTranslation('payments');
  const transferQuery = useBankTransferQuery();

  return (
    <Screen title={t('transfer.title')} exit="back">
      <QueryContent
        query={transferQuery}
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={4} />
          </Skeleton>
        }
      >
        {() => <TransferContent transferQuery={transferQuery} />}
      </QueryContent>
    </Screen>
  );
}
