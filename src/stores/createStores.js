import { omit } from 'es-toolkit/object';
import { createStore } from 'zustand';
import { createPersistedStore } from './persistedStore';

export function createStores(storage) {
  return {
    sessionStore: createPersistedStore({
      storage,
      name: 'session',
      // A null `leaseId` selects the account's default lease.
      initialState: { token: null, userId: null, leaseId: null, isChoicePending: false },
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
