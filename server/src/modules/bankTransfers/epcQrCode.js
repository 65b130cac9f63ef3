import { isSEPACountry } from 'ibantools';
import encodeQr from 'qr';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so the payload stays within its 331 bytes.
const MAX_NAME_CODE_UNITS = 70;
const MAX_EPC_AMOUNT_CENTS = 99_999_999_999;
const QUIET_ZONE_MODULE_COUNT = 4;
const WHITE_BACKGROUND = '<rect width="100%" height="100%" fill="#ffffff"/>';

/** A line break would shift every later field of the payload, the IBAN included. */
function formatName(name) {
  return name
    .replace(/[\s\p{Control}]+/gu, ' ')
    .slice(0, MAX_NAME_CODE_UNITS)
    .replace(/\p{Surrogate}$/u, '')
    .trim();
}

/** Without an amount, the banking app asks for one. */
function formatAmount(amountCents) {
  if (!amountCents || amountCents > MAX_EPC_AMOUNT_CENTS) return '';
  return `EUR${(amountCents / 100).toFixed(2)}`;
}

function buildPayload({ beneficiaryName, iban, bic, amountCents, reference }) {
  const fields = {
    serviceTag: 'BCD',
    version: '002',
    utf8CharacterSet: '1',
    identification: 'SCT',
    bic: bic ?? '',
    name: formatName(beneficiaryName),
    iban,
    amount: formatAmount(amountCents),
    purpose: '',
    structuredRemittance: '',
    unstructuredRemittance: reference,
  };
  return Object.values(fields).join('\n');
}

/** Returns the EPC069-12 code as a black-on-white SVG, or null for an IBAN outside SEPA. */
export function renderEpcQrCode(transfer) {
  const countryCode = transfer.iban.slice(0, 2);
  if (!isSEPACountry(countryCode)) return null;

  const svg = encodeQr(buildPayload(transfer), 'svg', {
    ecc: 'medium',
    encoding: 'byte',
    border: QUIET_ZONE_MODULE_COUNT,
  });
  return svg.replace('<path', `${WHITE_BACKGROUND}<path`);
}
