import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import FileSystemBackend from 'i18next-fs-backend';

export const LOCALES = ['en', 'fr'];

const namespaceFileNames = readdirSync(path.join(import.meta.dirname, 'en'));

const i18n = createInstance().use(FileSystemBackend);
await i18n.init({
  preload: LOCALES,
  fallbackLng: 'en',
  ns: namespaceFileNames.map((fileName) => path.basename(fileName, '.json')),
  backend: { loadPath: path.join(import.meta.dirname, '{{lng}}/{{ns}}.json') },
  // Translations are plain text. The e-mail renderer escapes them for HTML.
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});

/** Returns the `t` function for `locales/<locale>/<namespace>.json`. */
export function getTranslator(locale, namespace) {
  return i18n.getFixedT(locale, namespace);
}
