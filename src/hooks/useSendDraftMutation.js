import { useIsMutating, useMutation } from '@tanstack/react-query';
import { ApiError, isKeyReusedError, KEY_REUSED_CODE } from '../services/apiError';
import { listEarlierEdits, useDraftRequest } from './useDraftRequest';

/** Resolves to the record, or to null when the server has stored another body under the key. */
async function sendUnlessKeyIsUsed(sendRequest, request) {
  try {
    return await sendRequest(request);
  } catch (error) {
    if (isKeyReusedError(error)) return null;
    throw error;
  }
}

/** Under a used key, a request creates nothing, and only the stored body returns its record. */
async function findStoredRequest(sendRequest, { key, earlierBodyJsons = [] }) {
  for (const bodyJson of earlierBodyJsons) {
    const body = JSON.parse(bodyJson);
    const record = await sendUnlessKeyIsUsed(sendRequest, { body, idempotencyKey: key });
    if (record) return { body, record };
  }
  throw new ApiError({ code: KEY_REUSED_CODE, status: 409 });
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
  sendEdit,
  onSuccess,
  onError,
}) {
  const { hasRequest, saveRequest, markEditAttempted, clearRequest } = useDraftRequest(draftName);
  const mutationKey = [draftName];

  async function sendBody(body) {
    const request = saveRequest(body, isEdit);
    const creation = { body, idempotencyKey: request.key };
    if (!sendEdit) {
      await sendRequest(creation);
      return 'sent';
    }

    const record = await sendUnlessKeyIsUsed(sendRequest, creation);
    const earlierEdits = listEarlierEdits(request);
    if (record && earlierEdits.length === 0) return 'sent';

    const storedRequest = record ? { body, record } : await findStoredRequest(sendRequest, request);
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
