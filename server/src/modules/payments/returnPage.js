import { Readable } from 'node:stream';
import { getTranslator, LOCALES } from '../../locales/index.js';

export const RETURN_PATH = '/payments/return';

export function getReturnUrl(config) {
  return `${config.publicUrl}${RETURN_PATH}`;
}

function renderSection(locale) {
  const t = getTranslator(locale, 'payments');
  return `<section lang="${locale}"><h1>${t('returnPage.heading')}</h1><p>${t('returnPage.text')}</p></section>`;
}

/** The page has no session, so it states no result and is written in every language. */
export function openReturnPage() {
  const html = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Palier</title>
    <style>
      body { display: grid; place-content: center; gap: 24px; min-height: 90vh; margin: 0 24px;
        font: 15px/1.4 system-ui, sans-serif; text-align: center; }
      h1 { margin: 0; font-size: 20px; }
    </style>
  </head>
  <body>${LOCALES.map(renderSection).join('')}</body>
</html>`;
  return { stream: Readable.from(html), name: 'return.html', contentType: 'text/html' };
}
