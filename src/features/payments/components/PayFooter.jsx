import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useFormatters } from '../../../hooks/useFormatters';

const MAX_WARNING_HEIGHT_FRACTION = 0.35;

/** With large text, a long warning scrolls instead of pushing the button off the screen. */
function PayWarning({ message }) {
  const maxHeight = useWindowDimensions().height * MAX_WARNING_HEIGHT_FRACTION;
  return (
    <ScrollView alwaysBounceVertical={false} tabIndex={0} style={{ flexGrow: 0, maxHeight }}>
      <Notice isAlert tone="warning" message={message} />
    </ScrollView>
  );
}

export function PayFooter({ balanceCents, checkout }) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const { getErrorMessage } = useErrorMessages();

  return (
    <ScreenFooter>
      {checkout.startError && <PayWarning message={getErrorMessage(checkout.startError)} />}
      {checkout.isOutcomeUnknown && <PayWarning message={t('pay.outcomeUnknown')} />}
      <Button
        label={t('pay.confirm', { amount: formatMoney(balanceCents) })}
        icon="lock-outline"
        isBusy={checkout.isBusy}
        onPress={() => checkout.startCheckout(balanceCents)}
      />
    </ScreenFooter>
  );
}
