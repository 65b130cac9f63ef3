import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isNotAvailableError } from '../services/apiError';
import { showToast } from '../utils/feedback';

/** Maps an error's `code` to the text in `errors.json`. Users never see a server message. */
export function useErrorMessages() {
  const { t } = useTranslation('errors');

  return useMemo(() => {
    function getErrorMessage(error) {
      const fallbackKey = isNotAvailableError(error) ? 'not_found' : 'unknown';
      const minutes = Math.max(1, Math.ceil((error.retryAfterSeconds ?? 0) / 60));
      return t([error.code ?? fallbackKey, fallbackKey], { minutes });
    }

    return {
      getErrorMessage,
      showErrorToast: (error) => showToast('error', getErrorMessage(error)),
    };
  }, [t]);
}
