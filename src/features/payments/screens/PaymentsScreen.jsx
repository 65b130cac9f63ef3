import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupedList } from '../../../components/GroupedList';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHomeQuery } from '../../../hooks/useHomeQuery';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { CARD_GAP } from '../../../styles/metrics';
import { BalanceSummary } from '../components/BalanceSummary';
import { BankTransferRow } from '../components/BankTransferRow';
import { ExportSheet } from '../components/ExportSheet';
import { LedgerRow } from '../components/LedgerRow';
import { PaymentRow } from '../components/PaymentRow';
import { YearFilter } from '../components/YearFilter';
import { useBankTransferQuery, useLedgerQuery, usePaymentsQuery } from '../hooks/paymentQueries';

export function PaymentsScreen() {
  const { t } = useTranslation('payments');
  const { formatMonth, formatPattern } = useFormatters();
  const [viewName, setViewName] = useState('statement');
  const [year, setYear] = useState(null);
  const [isExportSheetVisible, setIsExportSheetVisible] = useState(false);
  const homeQuery = useHomeQuery();
  const transferQuery = useBankTransferQuery();
  const fullLedgerQuery = useLedgerQuery(null);
  const ledgerQuery = useLedgerQuery(year);
  const paymentsQuery = usePaymentsQuery();
  const years = fullLedgerQuery.data?.years ?? [];

  const views = {
    statement: {
      query: ledgerQuery,
      getGroupLabel: (entry) => formatMonth(entry.date),
      renderRow: (entry) => <LedgerRow entry={entry} />,
    },
    history: {
      query: paymentsQuery,
      getGroupLabel: (payment) => formatPattern(payment.date, 'yyyy'),
      renderRow: (payment) => <PaymentRow payment={payment} />,
    },
  };
  const viewOptions = Object.keys(views).map((value) => ({ value, label: t(`${value}.title`) }));
  const refreshControl = useRefreshControl(homeQuery, transferQuery, views[viewName].query);
  const exportAction = {
    icon: 'tray-arrow-down',
    label: t('exports.title'),
    onPress: () => setIsExportSheetVisible(true),
  };

  const header = (
    <View style={styles.header}>
      <BalanceSummary homeQuery={homeQuery} />
      {transferQuery.data?.details && <BankTransferRow />}
      <SegmentedControl options={viewOptions} value={viewName} onChange={setViewName} />
      {viewName === 'statement' && years.length > 0 && (
        <YearFilter years={years} selectedYear={year} onChange={setYear} />
      )}
    </View>
  );

  return (
    <Screen title={t('common:tabs.Payments')} actions={[exportAction]}>
      <GroupedList
        {...views[viewName]}
        header={header}
        emptyState={{
          icon: 'receipt-text-outline',
          title: t(`${viewName}.empty.title`),
          message: t(`${viewName}.empty.message`),
        }}
        refreshControl={refreshControl}
      />
      <ExportSheet
        isVisible={isExportSheetVisible}
        onClose={() => setIsExportSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
});
