export const KEY_REUSED_CODE = 'idempotency_key_reused';

/** A failed request. `code` is the server's problem code, or "offline" when nothing answered. */
export class ApiError extends Error {
  constructor({ code, status = null, invalidFields = [], retryAfterSeconds = null }) {
    super(`request failed with code "${code}" and status ${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.invalidFields = invalidFields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** @param {import('axios').AxiosResponse<import('./apiTypes').Problem>} response */
export function convertErrorResponse({ status, headers, data }) {
  return new ApiError({
    status,
    // A proxy's error page has no problem code.
    code: data?.code ?? 'unknown',
    invalidFields: data?.errors?.map((error) => error.field),
    retryAfterSeconds: Number(headers.get('Retry-After')) || null,
  });
}

export function isOfflineError(error) {
  return error?.code === 'offline';
}

export function isNotAvailableError(error) {
  return error?.status === 403 || error?.status === 404;
}

export function isConflictError(error) {
  return error?.status === 409;
}

/** The server holds another body under the request's Idempotency-Key. */
export function isKeyReusedError(error) {
  return error?.code === KEY_REUSED_CODE;
}
