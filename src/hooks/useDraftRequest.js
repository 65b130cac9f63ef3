import { uniq, without } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import { useDraft } from './useDraft';

const NO_REQUEST = { bodyJson: null, key: null, earlierBodyJsons: [], editBodyJsons: [] };

/**
 * What a draft has tried to send since its last success.
 *
 * @typedef {object} DraftRequest
 * @property {string} bodyJson The latest body.
 * @property {string} key The Idempotency-Key of every body, so the server stores one of them.
 * @property {string[]} earlierBodyJsons The bodies before the latest edit, oldest first.
 * @property {string} [editKey] An Idempotency-Key of the latest edit alone.
 * @property {string[]} editBodyJsons The bodies that were sent as edits, and may have arrived.
 */

export function listEarlierEdits({ bodyJson, editBodyJsons }) {
  return without(editBodyJsons, bodyJson).map((editBodyJson) => JSON.parse(editBodyJson));
}

/** Stores a draft's DraftRequest, across a restart too. Call `clearRequest` after a success. */
export function useDraftRequest(draftName) {
  const { draft, updateDraft, deleteDraft } = useDraft(`${draftName}:request`, NO_REQUEST);
  // A request stored by release 0.1.0 has neither list.
  const request = { ...NO_REQUEST, ...draft };
  const hasRequest = request.key !== null;

  function buildRequest(body, isEdit) {
    const bodyJson = JSON.stringify(body);
    if (bodyJson === request.bodyJson) return request;
    if (!hasRequest || !isEdit(body, JSON.parse(request.bodyJson))) {
      return { ...NO_REQUEST, bodyJson, key: randomUUID() };
    }

    const earlierBodyJsons = uniq([...request.earlierBodyJsons, request.bodyJson]);
    return { ...request, bodyJson, earlierBodyJsons, editKey: randomUUID() };
  }

  /** A changed `body` gets a new key unless `isEdit(body, previousBody)` is true. */
  function saveRequest(body, isEdit) {
    const newRequest = buildRequest(body, isEdit);
    updateDraft(newRequest);
    return newRequest;
  }

  function markEditAttempted() {
    updateDraft(({ bodyJson, editBodyJsons }) => ({
      editBodyJsons: uniq([...editBodyJsons, bodyJson]),
    }));
  }

  return { hasRequest, saveRequest, markEditAttempted, clearRequest: deleteDraft };
}
