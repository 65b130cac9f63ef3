import { computeHmac, isSameSecret } from '../../crypto.js';
import { ForbiddenError } from '../../errors.js';
import { IMAGE_CONTENT_TYPES } from './contentTypes.js';

const SIGNED_URL_TTL_MS = 10 * 60 * 1000;

function computeUrlSignature(config, { fileKey, expires }) {
  return computeHmac(config.hmacSecretKey, 'file-url', [fileKey, expires]);
}

/** Converts a file summary to the API's File. The caller must have checked read access. */
export function presentFile({ config, clock }, summary) {
  const { fileKey, contentType } = summary;
  const expires = clock.getCurrentTime().getTime() + SIGNED_URL_TTL_MS;
  const signature = computeUrlSignature(config, { fileKey, expires });
  const url = `${config.publicUrl}/files/${fileKey}/content?expires=${expires}&signature=${signature}`;
  return {
    ...summary,
    url,
    thumbnailUrl: IMAGE_CONTENT_TYPES.includes(contentType) ? `${url}&variant=thumbnail` : null,
    expiresAt: new Date(expires),
  };
}

export function assertUrlIsValid({ clock }, { expires, signature, expectedSignature }) {
  if (!isSameSecret(signature, expectedSignature)) {
    throw new ForbiddenError('url_signature_invalid', 'signature does not match the URL');
  }
  if (expires <= clock.getCurrentTime().getTime()) {
    throw new ForbiddenError('url_expired', `URL expired at ${new Date(expires).toISOString()}`);
  }
}

export function verifySignedUrl(dependencies, { fileKey, expires, signature }) {
  const expectedSignature = computeUrlSignature(dependencies.config, { fileKey, expires });
  assertUrlIsValid(dependencies, { expires, signature, expectedSignature });
}
