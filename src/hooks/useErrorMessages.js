import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isNotAvailableError } from '../services/apiError';
import { showToast } from '../utils/feedback';

// The unit symbols are the same in English and French.
function formatDelay(seconds) {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return minutes > 60 ? `${Math.ceil(minutes / 60)}\u00a0h` : `${minutes}\u00a0min`;
}

/** Maps an error's `code` to the text in `errors.json`. Users never see a server message. */
export function useErrorMessages() {
  const { t } = useTranslation('errors');

  return useMemo(() => {
    function getErrorMessage(error) {
      const fallbackKey = isNotAvailableError(error) ? 'not_found' : 'unknown';
      return t([error.code ?? fallbackKey, fallbackKey], {
        delay: formatDelay(error.retryAfterSeconds ?? 0),
      });
    }

    return {
      getErrorMessage,
      showErrorToast: (error) => showToast('error', getErrorMessage(error)),
    };
  }, [t]);
}
