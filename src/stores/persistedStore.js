import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Raise it when the shape of a stored state changes, and give that store a `migrate` option. */
const STORAGE_VERSION = 1;

/** The store keeps `initialState` until `store.persist.rehydrate()` resolves. */
export function createPersistedStore({ storage, name, initialState, ...persistOptions }) {
  return createStore(
    persist(() => initialState, {
      name: `palier.${name}`,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      ...persistOptions,
    }),
  );
}

export function resetStore(store) {
  return store.setState(store.getInitialState(), true);
}
