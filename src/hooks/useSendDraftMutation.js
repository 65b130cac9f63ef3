import { useIsMutating, useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { ApiError, isKeyReusedError, KEY_REUSED_CODE } from '../services/apiError';
import { listEarlierEdits, useDraftRequest } from './useDraftRequest';

function throwKeyReusedError() {
  throw new ApiError({ code: KEY_REUSED_CODE, status: 409 });
}

/**
 * Creates the record from the latest body, or finds the earlier body that created it. Under a used
 * key a request creates nothing, and only the stored body returns the record.
 */
async function createOrFindRecord(sendRequest, { key, bodyJson, earlierBodyJsons }) {
  for (const candidateJson of [bodyJson, ...earlierBodyJsons]) {
    const body = JSON.parse(candidateJson);
    try {
      return { body, record: await sendRequest({ body, idempotencyKey: key }) };
    } catch (error) {
      if (!isKeyReusedError(error)) throw error;
    }
  }
  throwKeyReusedError();
}

/**
 * Uploads a draft's files, sends the draft, and deletes the files from the phone after a success.
 *
 * A failed request may have been stored, so an edit is sent under the same Idempotency-Key. When
 * the server does hold an earlier body, `sendEdit(request, { body, record, earlierEdits })` delivers
 * what differs from it. Without `sendEdit`, the send fails with "idempotency_key_reused".
 *
 * @param {object} options
 * @param {object} options.files The result of `useAttachments`.
 * @param {(fileKeys: string[]) => object} options.buildBody
 * @param {(body: object, previousBody: object) => boolean} [options.isEdit] False for a new record.
 * @param {(request: { body: object, idempotencyKey: string }) => Promise<object>} options.sendRequest
 * @param {Function} [options.sendEdit]
 * @param {(outcome: string) => unknown} options.onSuccess Gets "sent" or the result of `sendEdit`.
 */
export function useSendDraftMutation({
  draftName,
  files,
  buildBody,
  isEdit = () => true,
  sendRequest,
  sendEdit = throwKeyReusedError,
  onSuccess,
  onError,
}) {
  const { hasRequest, saveRequest, markEditAttempted, clearRequest } = useDraftRequest(draftName);
  const mutationKey = [draftName];

  async function sendBody(body) {
    const request = saveRequest(body, isEdit);
    const storedRequest = await createOrFindRecord(sendRequest, request);
    const earlierEdits = listEarlierEdits(request);
    if (isEqual(storedRequest.body, body) && earlierEdits.length === 0) return 'sent';

    markEditAttempted();
    return sendEdit({ body, idempotencyKey: request.editKey }, { ...storedRequest, earlierEdits });
  }

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: async () => sendBody(buildBody(await files.uploadAll())),
    onSuccess(outcome) {
      files.clearAttachments();
      clearRequest();
      onSuccess(outcome);
    },
    async onError(error) {
      if (error.code === 'file_not_found') files.resetUploads();
      if (isKeyReusedError(error)) clearRequest();
      await onError(error);
    },
  });
  // Counted by key, because the form can be closed and opened again during a send.
  const isSending = useIsMutating({ mutationKey }) > 0;

  return {
    isSending,
    hasUnconfirmedRequest: hasRequest,
    clearRequest,
    sendDraft: (callbacks) => mutate(undefined, callbacks),
  };
}
