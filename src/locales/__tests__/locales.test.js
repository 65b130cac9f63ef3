import { flattenObject, mapValues } from 'es-toolkit/object';
import { en } from '../en';
import { fr } from '../fr';

function listPlaceholdersByKey(translations) {
  return mapValues(
    flattenObject(translations),
    (text) => new Set(JSON.stringify(text).match(/\{\{\w+\}\}/g)),
  );
}

it('has the same keys and placeholders in English and French', () => {
  expect(listPlaceholdersByKey(fr)).toEqual(listPlaceholdersByKey(en));
});
