const CREDENTIALS_KEY = 'palier.credentials';

/** Keeps `{ token, userId }` in the phone's secure storage. */
export function createCredentialStorage(secureStorage) {
  return {
    async readCredentials() {
      try {
        return JSON.parse(await secureStorage.getItem(CREDENTIALS_KEY));
      } catch {
        // After an Android restore the value cannot be decrypted, so the user signs in again.
        return null;
      }
    },
    saveCredentials: (credentials) =>
      secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    deleteCredentials: () => secureStorage.removeItem(CREDENTIALS_KEY),
  };
}
