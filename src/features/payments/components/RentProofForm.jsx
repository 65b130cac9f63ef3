import { upperFirst } from 'es-toolkit/string';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { AsOfTag } from '../../../components/AsOfTag';
import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { LabeledRowGroup } from '../../../components/LabeledRowGroup';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScrollContent } from '../../../components/ScrollContent';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useExportMutation } from '../hooks/useExportMutation';

const MONTH_COUNTS = [3, 6, 12];

export function RentProofForm({ paidMonthsQuery }) {
  const { t } = useTranslation('payments');
  const { formatMonth } = useFormatters();
  const { ledgerApi } = useServices();
  const [monthCount, setMonthCount] = useState(MONTH_COUNTS[0]);
  const refreshControl = useRefreshControl(paidMonthsQuery);
  const { startExport, isPending } = useExportMutation({
    title: t('rentProof.title'),
    createFile: ledgerApi.createRentProof,
  });
  const months = paidMonthsQuery.data.months.slice(0, monthCount);
  const options = MONTH_COUNTS.map((count) => ({
    value: count,
    label: t('rentProof.monthCount', { monthCount: count }),
  }));

  return (
    <>
      <ScrollContent refreshControl={refreshControl}>
        <AsOfTag query={paidMonthsQuery} />
        <AppText color="secondaryText">{t('rentProof.introduction')}</AppText>
        <SegmentedControl options={options} value={monthCount} onChange={setMonthCount} />
        {months.length < monthCount && (
          <Notice isAlert message={t('rentProof.fewerMonths', { count: months.length })} />
        )}
        <LabeledRowGroup label={t('rentProof.months')}>
          {months.map(({ month, chargedCents }) => (
            <DetailRow key={month} label={upperFirst(formatMonth(month))}>
              <Amount weight="semiBold" cents={chargedCents} />
            </DetailRow>
          ))}
        </LabeledRowGroup>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t('exports.pdf.create')}
          isBusy={isPending}
          onPress={() => startExport({ monthCount })}
        />
      </ScreenFooter>
    </>
  );
}
