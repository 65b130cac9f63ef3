import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/Amount';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { TONES } from '../../../styles/palette';
import { getDisplayStatus, PAYMENT_METHOD_ICONS, PAYMENT_STATUS_STYLES } from '../paymentStatus';

/** @param {{ payment: import('../../../services/apiTypes').Payment }} props */
export function PaymentRow({ payment }) {
  const { t } = useTranslation('payments');
  const { formatDayAndMonth } = useFormatters();
  const navigation = useNavigation();
  const status = getDisplayStatus(payment);
  const { tone } = PAYMENT_STATUS_STYLES[status];

  return (
    <ListRow
      leading={<IconTile icon={PAYMENT_METHOD_ICONS[payment.method]} tone={tone} />}
      title={t(`paymentTitle.${payment.method}`)}
      subtitle={formatDayAndMonth(payment.date)}
      detail={
        <>
          <Amount weight="bold" cents={payment.amountCents} />
          <AppText variant="caption" weight="semiBold" color={TONES[tone].text}>
            {t(`status.${status}`)}
          </AppText>
        </>
      }
      onPress={() => navigation.navigate('Payment', { paymentId: payment.id })}
    />
  );
}
