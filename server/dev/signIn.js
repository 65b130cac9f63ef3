import { createApiClient } from './apiClient.js';

/** Signs in with the code that arrives in `inbox`, and returns a client with `userId` and `token`. */
export async function signIn({ baseUrl, inbox }, { email }) {
  const anonymousClient = createApiClient({ baseUrl });
  await anonymousClient.post('/auth/code', { email });
  const { signInCode: code } = inbox.listMessages(email).find((message) => message.signInCode);
  const { token, userId } = await anonymousClient.post('/auth/verify', { email, code });
  return { ...createApiClient({ baseUrl, token }), userId, token };
}
