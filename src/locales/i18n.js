// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import { fr } from './fr';

const RESOURCES = { en, fr };
const FALLBACK_LANGUAGE = 'en';

/** Returns the first supported language among `languageCodes`, else English. */
export function resolveLanguage(languageCodes) {
  return languageCodes.find((languageCode) => languageCode in RESOURCES) ?? FALLBACK_LANGUAGE;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so they need no HTML escaping.
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return i18n;
}
