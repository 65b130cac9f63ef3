import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';

/** Replaces PayButton when a balance is due and the landlord takes only transfers. */
export function BankTransferButton({ home, style }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { acceptsBankTransfer, balanceCents, landlord } = home;
  if (landlord.onlinePaymentEnabled || !acceptsBankTransfer || balanceCents <= 0) return null;

  return (
    <Button
      label={t('transfer.showDetails')}
      icon="bank-outline"
      variant="tonal"
      onPress={() => navigation.navigate('BankTransfer')}
      style={style}
    />
  );
}
