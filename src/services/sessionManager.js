import { resetStore } from '../stores/persistedStore';
import { createCredentialStorage } from './credentialStorage';

/** Owns the transitions between accounts, and the local data that each one must clear. */
export function createSessionManager({
  stores,
  authApi,
  queryClient,
  persister,
  secureStorage,
  fileTransfer,
}) {
  const { sessionStore, brandingStore, draftStore, preferencesStore } = stores;
  const { readCredentials, saveCredentials, deleteCredentials } =
    createCredentialStorage(secureStorage);

  async function clearAccountCache() {
    queryClient.clear();
    await resetStore(brandingStore);
    // clear() removes the queries one by one, which makes the persister write the remaining ones.
    // The stored cache is removed after that write.
    await persister.removeClient();
  }

  async function clearLocalSession() {
    // One failing step must not leave the other data on the phone.
    await Promise.allSettled([
      clearAccountCache(),
      resetStore(sessionStore),
      resetStore(draftStore),
      deleteCredentials(),
      fileTransfer.deleteAllFiles(),
    ]);
  }

  async function restoreSession() {
    const persistedStores = [sessionStore, brandingStore, draftStore, preferencesStore];
    const [credentials] = await Promise.all([
      readCredentials(),
      ...persistedStores.map((store) => store.persist.rehydrate()),
    ]);

    // The iOS keychain survives a reinstall and the session store does not, so both must agree.
    if (credentials && credentials.userId === sessionStore.getState().userId) {
      sessionStore.setState({ token: credentials.token });
      await fileTransfer.deleteTemporaryFiles();
    } else {
      await clearLocalSession();
    }
  }

  async function openAccount(credentials, selection) {
    await Promise.all([
      clearAccountCache(),
      sessionStore.setState({ ...credentials, ...selection, syncedLanguage: null }),
    ]);
    // Saved last: an app killed before this line starts signed out, not on another account's cache.
    await saveCredentials(credentials);
  }

  async function signIn({ email, code }) {
    const credentials = await authApi.verifySignInCode({ email, code });
    await openAccount(credentials, { leaseId: null, isChoicePending: true });
  }

  /** Opens a lease, or an application when `leaseId` is null. Another account needs the network. */
  async function selectAccount({ userId, leaseId }) {
    const selection = { leaseId, isChoicePending: false };
    if (userId === sessionStore.getState().userId) sessionStore.setState(selection);
    else await openAccount(await authApi.switchAccount(userId), selection);
  }

  async function signOut() {
    const { token } = sessionStore.getState();
    await clearLocalSession();
    // Offline, the revocation fails, and the session that no phone holds any more expires idle.
    await Promise.allSettled([authApi.endSession(token)]);
  }

  return { restoreSession, signIn, selectAccount, signOut, clearLocalSession };
}
