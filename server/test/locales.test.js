import { readdirSync, readFileSync } from 'node:fs';
import { flattenObject } from 'es-toolkit';
import { expect, it } from 'vitest';

const LOCALES_URL = new URL('../src/locales/', import.meta.url);

function listKeys(locale, fileName) {
  const translations = JSON.parse(readFileSync(new URL(`${locale}/${fileName}`, LOCALES_URL)));
  return Object.keys(flattenObject(translations));
}

it.each(readdirSync(new URL('en/', LOCALES_URL)))('%s has the same keys in French', (fileName) => {
  expect(listKeys('fr', fileName)).toEqual(listKeys('en', fileName));
});
