import { useTranslation } from 'react-i18next';
import { isNotAvailableError, isOfflineError } from '../services/apiError';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

/** Returns the `states` key, the icon and the tone of a failed read. */
export function describeError(error) {
  if (isOfflineError(error)) return { key: 'offline', icon: 'cloud-off-outline', tone: 'neutral' };
  if (isNotAvailableError(error)) {
    return { key: 'notAvailable', icon: 'eye-off-outline', tone: 'neutral' };
  }
  return { key: 'failed', icon: 'alert-circle-outline', tone: 'danger' };
}

export function ErrorMessage({ error, onRetry }) {
  const { t } = useTranslation();
  const { key, icon, tone } = describeError(error);

  return (
    <StateMessage
      icon={icon}
      tone={tone}
      title={t(`states.${key}.title`)}
      message={t(`states.${key}.message`)}
    >
      <Button label={t('retry')} icon="refresh" variant="tonal" onPress={() => onRetry()} />
    </StateMessage>
  );
}
