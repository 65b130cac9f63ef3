import { randomUUID } from 'expo-crypto';
import { useDraft } from './useDraft';

const NO_REQUEST = { bodyJson: null, key: null };

/**
 * Stores the Idempotency-Key of a draft's last request. `getIdempotencyKey(body)` returns the same
 * key while `body` is the same, after a restart too. Call `clearIdempotencyKey` after a success.
 */
export function useIdempotencyKey(draftName) {
  const { draft, updateDraft, deleteDraft } = useDraft(`${draftName}:request`, NO_REQUEST);

  function getIdempotencyKey(body) {
    const bodyJson = JSON.stringify(body);
    if (bodyJson === draft.bodyJson) return draft.key;

    const key = randomUUID();
    updateDraft({ bodyJson, key });
    return key;
  }

  return { getIdempotencyKey, clearIdempotencyKey: deleteDraft };
}
