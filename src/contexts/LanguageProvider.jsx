import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { createI18n, resolveLanguage } from '../locales/i18n';
import { useServices } from './ServicesContext';

export function LanguageProvider({ children }) {
  const { preferencesStore } = useServices();
  const preferredLanguage = useStore(preferencesStore, (state) => state.language);
  const phoneLanguages = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage([preferredLanguage, ...phoneLanguages]);

  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
