import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';

const TICK_INTERVAL_MS = 1000;

function useCountdown(durationSeconds) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    // Timers pause while the user reads their e-mail, so each tick reads the clock.
    const endTimeMs = Date.now() + durationSeconds * 1000;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((endTimeMs - Date.now()) / 1000)));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return remainingSeconds;
}

/** Counts `delaySeconds` down from its mount. Give it a new `key` to start again. */
export function ResendButton({ delaySeconds, isBusy, onPress }) {
  const { t } = useTranslation('auth');
  const remainingSeconds = useCountdown(delaySeconds);

  if (remainingSeconds === 0) {
    return <Button label={t('code.resend')} variant="text" isBusy={isBusy} onPress={onPress} />;
  }

  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, '0');
  return (
    <AppText variant="caption" color="tertiaryText" align="center">
      {t('code.resendIn', { minutes, seconds })}
    </AppText>
  );
}
