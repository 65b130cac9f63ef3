import { create as createAxios, isAxiosError, isCancel } from 'axios';
import { ApiError, convertErrorResponse } from './apiError';

const READ_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 30_000;

/**
 * Returns an axios instance whose calls resolve to the response body and reject with an ApiError.
 * The `token` request option replaces the session's token for one call, and `idempotencyKey`
 * sets the Idempotency-Key header. With `endsSession`, a call succeeds even when another one's 401
 * has signed the user out first.
 */
export function createHttpClient({ apiUrl, sessionStore, connectivityStore, onUnauthorized }) {
  function prepareRequest(config) {
    const isRead = config.method === 'get';
    if (!isRead && connectivityStore.getState().isOffline) throw new ApiError({ code: 'offline' });

    const sessionToken = sessionStore.getState().token;
    const token = config.token ?? sessionToken;
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    if (config.idempotencyKey) config.headers.set('Idempotency-Key', config.idempotencyKey);

    const defaultTimeoutMs = isRead ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
    return { ...config, sessionToken, timeout: config.timeout || defaultTimeoutMs };
  }

  function acceptResponse(response) {
    connectivityStore.setState({ isOffline: false });
    // A late response must neither fill the next account's cache nor sign that account out.
    const { sessionToken, endsSession } = response.config;
    const { token } = sessionStore.getState();
    const isExpectedSession = token === sessionToken || (endsSession && token === null);
    if (!isExpectedSession) throw new ApiError({ code: 'session_changed' });
    return response.data;
  }

  function rejectWithApiError(error) {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    if (!error.response) {
      connectivityStore.setState({ isOffline: true });
      throw new ApiError({ code: 'offline' });
    }

    acceptResponse(error.response);
    if (error.response.status === 401) onUnauthorized();
    throw convertErrorResponse(error.response);
  }

  const httpClient = createAxios({ baseURL: apiUrl });
  httpClient.interceptors.request.use(prepareRequest);
  httpClient.interceptors.response.use(acceptResponse, rejectWithApiError);
  return httpClient;
}
