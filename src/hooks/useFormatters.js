import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../utils/formatters';

export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => createFormatters({ language, t }), [language, t]);
}
