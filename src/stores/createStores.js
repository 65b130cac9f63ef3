import { omit } from 'es-toolkit/object';
import { createStore } from 'zustand';
import { createPersistedStore } from './persistedStore';

export function createStores(storage) {
  return {
    sessionStore: createPersistedStore({
      storage,
      name: 'session',
      initialState: {
        token: null,
        userId: null,
        // The lease that the user selected, if any.
        leaseId: null,
        // The account's only lease. After another is added, it stays open for as long as it is active.
        firstLeaseId: null,
        isChoicePending: false,
        // The language that this phone last saved as the account's `locale`.
        syncedLanguage: null,
      },
      // The token is kept in secure storage only.
      partialize: (state) => omit(state, ['token']),
    }),
    brandingStore: createPersistedStore({
      storage,
      name: 'branding',
      initialState: { branding: null },
    }),
    // Keys are "<userId>:<draft name>".
    draftStore: createPersistedStore({ storage, name: 'drafts', initialState: {} }),
    preferencesStore: createPersistedStore({
      storage,
      name: 'preferences',
      initialState: { language: 'system', appearance: 'system', hasAnsweredPushPrompt: false },
    }),
    connectivityStore: createStore(() => ({ isOffline: false })),
  };
}
