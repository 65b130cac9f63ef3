import { stringify } from 'csv-stringify/sync';
import { getTranslator } from '../../locales/index.js';

const COLUMN_KEYS = ['date', 'label', 'debitCents', 'creditCents', 'balanceCents'];

const SEPARATORS_BY_LOCALE = {
  en: { delimiter: ',', decimalSeparator: '.' },
  fr: { delimiter: ';', decimalSeparator: ',' },
};

export function renderStatementCsv(rows, locale) {
  const t = getTranslator(locale, 'exports');
  const { delimiter, decimalSeparator } = SEPARATORS_BY_LOCALE[locale];

  const text = stringify(rows, {
    header: true,
    columns: COLUMN_KEYS.map((key) => ({ key, header: t(`statement.columns.${key}`) })),
    delimiter,
    record_delimiter: 'windows',
    // Excel reads a file as UTF-8 only after a byte order mark.
    bom: true,
    escape_formulas: true,
    cast: {
      number: (cents) => (cents / 100).toFixed(2).replace('.', decimalSeparator),
      // A label stays one cell in a spreadsheet that splits on both delimiters.
      string: (value) => ({ value, quoted_match: /[,;]/ }),
    },
  });
  return Buffer.from(text);
}
