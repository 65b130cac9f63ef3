import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';

export function useRequestCodeMutation({ onSuccess }) {
  const { authApi } = useServices();
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: (email) => authApi.requestSignInCode({ email, locale: i18n.language }),
    onSuccess,
  });
}
