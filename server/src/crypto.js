import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function computeSha256(value) {
  return hash('sha256', value, 'buffer');
}

/** `purpose` separates the uses of one key, so that a signature is valid for one use only. */
export function computeHmac(secretKey, purpose, values) {
  return createHmac('sha256', secretKey)
    .update(JSON.stringify([purpose, ...values]))
    .digest('hex');
}

/** Compares two strings of any length in constant time. */
export function isSameSecret(actual, expected) {
  return timingSafeEqual(computeSha256(actual), computeSha256(expected));
}
