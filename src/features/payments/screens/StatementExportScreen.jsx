import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { QueryContent } from '../../../components/QueryContent';
import { ResultState } from '../../../components/ResultState';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionLabel } from '../../../components/SectionLabel';
import { Skeleton, SkeletonRows } from '../../../components/Skeleton';
import { ExportFormatField } from '../components/ExportFormatField';
import { StatementExportFooter } from '../components/StatementExportFooter';
import { YearFilter } from '../components/YearFilter';
import { useLedgerQuery } from '../hooks/paymentQueries';

function StatementExportForm({ years }) {
  const { t } = useTranslation('payments');
  const [year, setYear] = useState(null);
  const [format, setFormat] = useState('pdf');
  if (years.length === 0) {
    return (
      <ResultState
        icon="file-table-outline"
        title={t('statementExport.empty.title')}
        message={t('statementExport.empty.message')}
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <AppText color="secondaryText">{t('statementExport.introduction')}</AppText>
        <View>
          <SectionLabel label={t('statement.yearFilter')} />
          <YearFilter years={years} selectedYear={year} onChange={setYear} />
        </View>
        <ExportFormatField value={format} onChange={setFormat} />
      </ScrollContent>
      {/* The key discards a file that was created for other choices. */}
      <StatementExportFooter key={`${format}-${year}`} format={format} year={year} />
    </>
  );
}

export function StatementExportScreen() {
  const { t } = useTranslation('payments');
  const ledgerQuery = useLedgerQuery(null);

  return (
    <Screen title={t('statementExport.title')} exit="back">
      <QueryContent
        query={ledgerQuery}
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={2} />
          </Skeleton>
        }
      >
        {({ years }) => <StatementExportForm years={years} />}
      </QueryContent>
    </Screen>
  );
}
