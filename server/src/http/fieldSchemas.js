import { z } from 'zod';
import { LOCALES } from '../locales/index.js';

export const MAX_AMOUNT_CENTS = 100_000_000;
export const MAX_NOTE_LENGTH = 1000;
const MAX_LABEL_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 300;
const MAX_EMAIL_LENGTH = 254;
const SUPPORTED_YEAR_PATTERN = /^(19|20|21)/;
// ISO 8601 allows fractions and offsets that PostgreSQL refuses.
const SUPPORTED_TIME_PATTERN = /T[\d:]+(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$/;

// PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate.
function isStorableText(text) {
  return !text.includes('\0') && text.isWellFormed();
}

function hasSupportedYear(isoText) {
  return SUPPORTED_YEAR_PATTERN.test(isoText);
}

function hasSupportedTime(isoText) {
  return SUPPORTED_TIME_PATTERN.test(isoText);
}

/** Trimmed text whose length is counted in Unicode code points. */
export function createTextSchema({ minLength = 1, maxLength }) {
  function hasAllowedLength(text) {
    const codePointCount = [...text].length;
    return codePointCount >= minLength && codePointCount <= maxLength;
  }

  return z
    .string()
    .trim()
    .refine(isStorableText, 'must not contain NUL or an unpaired surrogate')
    .refine(hasAllowedLength, `must have ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

/** A name or a title: one line, in Unicode normalization form C. */
export const labelSchema = createTextSchema({ maxLength: MAX_LABEL_LENGTH }).overwrite((text) =>
  text.normalize('NFC').replace(/\s+/g, ' '),
);

export const addressSchema = createTextSchema({ maxLength: MAX_ADDRESS_LENGTH });

/** Text that may be left empty, which is stored as null. */
export function createOptionalTextSchema({ maxLength }) {
  return createTextSchema({ minLength: 0, maxLength })
    .transform((text) => text || null)
    .nullish();
}

export const optionalNoteSchema = createOptionalTextSchema({ maxLength: MAX_NOTE_LENGTH });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .check(z.email())
  .meta({ format: 'email' });

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const dateSchema = z.iso.date().refine(hasSupportedYear, 'year must be 1900 to 2199');

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, 'year must be 1900 to 2199')
  .refine(hasSupportedTime, 'must have at most 9 decimals and an offset under 15 hours');

export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

export const localeSchema = z.enum(LOCALES);

export const leaseQuerySchema = z.object({
  leaseId: idSchema
    .optional()
    .meta({ description: 'Defaults to the newest active lease, else the newest ended one.' }),
});
