/** @import { RealtimeToken, Session } from '../apiTypes' */

export function createAuthApi(httpClient) {
  return {
    requestSignInCode: ({ email, locale }) => httpClient.post('/auth/code', { email, locale }),

    /** @returns {Promise<Session>} */
    verifySignInCode: ({ email, code }) => httpClient.post('/auth/verify', { email, code }),

    /** @returns {Promise<Session>} */
    switchAccount: (userId) => httpClient.post('/auth/switch', { userId }),

    /** @returns {Promise<RealtimeToken>} */
    createRealtimeToken: () => httpClient.post('/auth/realtime-token'),

    endSession: (token) => httpClient.delete('/auth/session', { token }),
  };
}
