import { AxiosError } from 'axios';
import { createStore } from 'zustand';
import { network } from '../../../test/app/network';
import { createHttpClient } from '../httpClient';

function createTestClient() {
  const options = {
    apiUrl: process.env.TEST_API_URL,
    sessionStore: createStore(() => ({ token: 'first-token' })),
    connectivityStore: createStore(() => ({ isOffline: false })),
    onUnauthorized: jest.fn(),
  };
  return { ...options, httpClient: createHttpClient(options) };
}

it('counts a timeout as offline', async () => {
  const { httpClient, connectivityStore } = createTestClient();
  const failWithTimeout = (config) =>
    Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT, config));

  await expect(httpClient.get('/home', { adapter: failWithTimeout })).rejects.toMatchObject({
    code: 'offline',
  });

  expect(connectivityStore.getState().isOffline).toBe(true);
});

it("does not sign the next account out for the previous account's 401", async () => {
  const { httpClient, sessionStore, onUnauthorized } = createTestClient();
  network.intercept('GET /me', (sendRequest) => {
    sessionStore.setState({ token: 'second-token' });
    return sendRequest();
  });

  await expect(httpClient.get('/me')).rejects.toMatchObject({ code: 'session_changed' });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
