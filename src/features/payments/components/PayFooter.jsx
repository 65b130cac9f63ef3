import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useFormatters } from '../../../hooks/useFormatters';

export function PayFooter({ balanceCents, checkout }) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const { getErrorMessage } = useErrorMessages();

  return (
    <ScreenFooter>
      {checkout.startError && (
        <Notice isAlert tone="warning" message={getErrorMessage(checkout.startError)} />
      )}
      {checkout.isOutcomeUnknown && (
        <Notice isAlert tone="warning" message={t('pay.outcomeUnknown')} />
      )}
      <Button
        label={t('pay.confirm', { amount: formatMoney(balanceCents) })}
        icon="lock-outline"
        isBusy={checkout.isBusy}
        onPress={() => checkout.startCheckout(balanceCents)}
      />
    </ScreenFooter>
  );
}
