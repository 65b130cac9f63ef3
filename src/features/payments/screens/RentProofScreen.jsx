import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent';
import { ResultState } from '../../../components/ResultState';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../components/Skeleton';
import { RADII, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { RentProofForm } from '../components/RentProofForm';
import { usePaidMonthsQuery } from '../hooks/paymentQueries';

function RentProofSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
      <SkeletonBlock height={TOUCH_TARGET_SIZE} radius={RADII.input} />
      <SkeletonRows rowCount={3} tileSize={0} />
    </Skeleton>
  );
}

export function RentProofScreen() {
  const { t } = useTranslation('payments');
  const paidMonthsQuery = usePaidMonthsQuery();

  return (
    <Screen title={t('rentProof.title')} exit="back">
      <QueryContent query={paidMonthsQuery} skeleton={<RentProofSkeleton />}>
        {({ months }) =>
          months.length > 0 ? (
            <RentProofForm paidMonthsQuery={paidMonthsQuery} />
          ) : (
            <ResultState
              icon="file-certificate-outline"
              title={t('rentProof.empty.title')}
              message={t('rentProof.empty.message')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
