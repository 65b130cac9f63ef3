import { omit } from 'es-toolkit/object';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';

function useDraftKeyPrefix() {
  return `${useAccount().id}:`;
}

/**
 * Form state that survives a restart and is cleared at sign-out. `emptyDraft` must be a constant.
 * `updateDraft` takes the changed fields, or a function from the current draft to them.
 */
export function useDraft(draftName, emptyDraft) {
  const { draftStore, sessionStore } = useServices();
  const draftKey = useDraftKeyPrefix() + draftName;
  const draft = useStore(draftStore, (drafts) => drafts[draftKey] ?? emptyDraft);

  const updateDraft = useCallback(
    (update) => {
      // A request that settles after sign-out must not write the draft back.
      if (!sessionStore.getState().token) return;

      const currentDraft = draftStore.getState()[draftKey] ?? emptyDraft;
      const changes = typeof update === 'function' ? update(currentDraft) : update;
      draftStore.setState({ [draftKey]: { ...currentDraft, ...changes } });
    },
    [draftStore, sessionStore, draftKey, emptyDraft],
  );

  const deleteDraft = useCallback(() => {
    draftStore.setState((drafts) => omit(drafts, [draftKey]), true);
  }, [draftStore, draftKey]);

  return { draft, updateDraft, deleteDraft };
}

/** The names of the account's stored drafts. */
export function useDraftNames() {
  const keyPrefix = useDraftKeyPrefix();
  const draftKeys = useStore(useServices().draftStore, useShallow(Object.keys));
  return draftKeys
    .filter((draftKey) => draftKey.startsWith(keyPrefix))
    .map((draftKey) => draftKey.slice(keyPrefix.length));
}
