import { parsePhoneNumberFromString } from 'libphonenumber-js';

const DEFAULT_PHONE_COUNTRY = 'FR';

/** Returns the E.164 form of `text`, or null when it is not a valid number. */
export function normalizePhone(text) {
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), DEFAULT_PHONE_COUNTRY);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number as "06 12 34 56 78", or as "+32 470 12 34 56" outside France. */
export function formatPhone(phone) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber.country === DEFAULT_PHONE_COUNTRY
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
