import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { AsOfTag } from '../../../components/AsOfTag';
import { DetailRow } from '../../../components/DetailRow';
import { LabeledRowGroup } from '../../../components/LabeledRowGroup';
import { LandlordLogo } from '../../../components/LandlordLogo';
import { ListRow } from '../../../components/ListRow';
import { ScrollContent } from '../../../components/ScrollContent';
import { StatusChip } from '../../../components/StatusChip';
import { useAccount, useLease } from '../../../contexts/AccountContext';
import { formatLeaseName } from '../../../utils/text';

export function PaySummary({ balanceQuery }) {
  const { t } = useTranslation('payments');
  const { landlord } = useAccount();
  const lease = useLease();
  const { balanceCents, openItems } = balanceQuery.data;

  return (
    <ScrollContent>
      <View accessible style={styles.hero}>
        <AppText weight="medium" color="secondaryText">
          {t('pay.amount')}
        </AppText>
        <Amount testID="amount-to-pay" variant="amount" cents={balanceCents} />
        <AsOfTag
          query={balanceQuery}
          fallback={<StatusChip icon="lock-outline" label={t('pay.exactBalance')} />}
        />
      </View>
      <LabeledRowGroup label={t('pay.items')}>
        {openItems.map((item) => (
          <DetailRow key={item.id} label={item.label}>
            <Amount weight="semiBold" cents={item.remainingCents} />
          </DetailRow>
        ))}
      </LabeledRowGroup>
      <LabeledRowGroup label={t('pay.recipient')}>
        <ListRow
          leading={<LandlordLogo landlord={landlord} />}
          title={landlord.name}
          subtitle={formatLeaseName(lease)}
        />
      </LabeledRowGroup>
      <AppText variant="caption" color="tertiaryText" align="center">
        {t('pay.receiptHint')}
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 6, paddingTop: 28, paddingBottom: 16 },
});
