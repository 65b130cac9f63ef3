import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const COMMON_VALUES = [
  null,
  true,
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udc00',
  0,
  -1,
  1e308,
  [],
  [null],
  {},
  { toString: 1 },
];

const NUMBERS = [0.5, 1e-320, 32768, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e21, '1', '1e999', 'NaN'];

const DATES = [
  '2027-02-29',
  '2100-02-29',
  '2027-04-31',
  '2027-13-01',
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '10000-01-01',
  'infinity',
];

const TIMESTAMPS = [
  ...DATES.map((date) => `${date}T00:00:00Z`),
  '2027-01-08T24:00:00Z',
  '2027-01-08T23:59:60Z',
  '2027-01-08T10:00:00+23:59',
  '2027-01-08T10:00:00-16:00',
  '2199-12-31T23:59:59-12:00',
  `2027-01-08T10:00:00.${'9'.repeat(500)}Z`,
];

const CURSORS = [
  '9'.repeat(15),
  '9'.repeat(30),
  '1_',
  '-0_0',
  `-${'9'.repeat(13)}_1`,
  `${'9'.repeat(13)}_${'9'.repeat(15)}`,
];

const TEXTS = [
  '__proto__',
  'constructor',
  "'; --",
  '{{title}} $t(title)',
  '\\u0000',
  '\u200b',
  'a\r\nBcc: b@example.com',
  '😀'.repeat(200),
  'W'.repeat(200),
  'a'.repeat(5000),
];

// These do not decode as UTF-8.
const MALFORMED_URL_VALUES = ['%', '%FF', '%C0%80', '%ED%A0%80'];

function listBoundaryValues({ name, schema }) {
  const types = [schema.type].flat();
  if (name === 'cursor') return CURSORS;
  if (schema.format === 'uuid') return [UNKNOWN_ID, `${UNKNOWN_ID}\n`, `{${UNKNOWN_ID}}`];
  if (schema.format === 'date') return DATES;
  if (schema.format === 'date-time') return TIMESTAMPS;
  if (types.includes('integer') || types.includes('number')) return NUMBERS;
  return TEXTS;
}

/** Returns an arbitrary of JSON values that are invalid for `field`, or barely valid. */
export function buildValueArbitrary(field) {
  return fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...listBoundaryValues(field)) },
    { weight: 4, arbitrary: fc.constantFrom(...COMMON_VALUES) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  );
}

export function convertToText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

/** The same values, encoded for a URL. An array stands for a repeated key. */
export function buildUrlValueArbitrary(field) {
  const encodedValues = buildValueArbitrary(field).map((value) =>
    encodeURIComponent(convertToText(value)),
  );
  return fc.oneof(
    { weight: 4, arbitrary: encodedValues },
    { weight: 1, arbitrary: fc.constantFrom(...MALFORMED_URL_VALUES) },
    { weight: 1, arbitrary: fc.tuple(encodedValues, encodedValues) },
  );
}
