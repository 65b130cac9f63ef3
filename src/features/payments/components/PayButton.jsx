import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { getPayability } from '../paymentStatus';

/** Opens Pay, or says why the user cannot pay now. Absent when online payment is unavailable. */
export function PayButton({ home, showsAmount, style }) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const payability = getPayability(home);
  const buttonProps = { style, onPress: () => navigation.navigate('Pay') };

  if (payability === 'unavailable') return null;
  if (payability === 'inProgress') {
    return (
      <Button label={t('pay.inProgress')} icon="clock-outline" variant="tonal" {...buttonProps} />
    );
  }
  if (payability === 'nothingDue') {
    return <Button label={t('pay.title')} disabled {...buttonProps} />;
  }
  if (isOffline) {
    return <Button label={t('common:states.offline.title')} disabled {...buttonProps} />;
  }

  const label = showsAmount
    ? t('pay.withAmount', { amount: formatMoney(home.balanceCents) })
    : t('pay.title');
  return <Button label={label} {...buttonProps} />;
}
