import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useIdempotencyKey } from './useIdempotencyKey';

/**
 * Uploads a draft's files, sends the draft, and deletes the files from the phone after a success.
 * @param {object} options
 * @param {object} options.files The result of `useAttachments`.
 * @param {(fileKeys: string[]) => object} options.buildBody
 * @param {(request: { body: object, idempotencyKey: string }) => Promise<void>} options.sendRequest
 */
export function useSendDraftMutation({
  draftName,
  files,
  buildBody,
  sendRequest,
  onSuccess,
  onError,
}) {
  const { getIdempotencyKey, clearIdempotencyKey } = useIdempotencyKey(draftName);
  const mutationKey = [draftName];

  const { mutate } = useMutation({
    mutationKey,
    async mutationFn() {
      const body = buildBody(await files.uploadAll());
      await sendRequest({ body, idempotencyKey: getIdempotencyKey(body) });
    },
    onSuccess() {
      files.clearAttachments();
      clearIdempotencyKey();
      onSuccess();
    },
    async onError(error) {
      if (error.code === 'file_not_found') files.resetUploads();
      await onError(error);
    },
  });
  // Counted by key, because the form can be closed and opened again during a send.
  const isSending = useIsMutating({ mutationKey }) > 0;

  return { isSending, sendDraft: (callbacks) => mutate(undefined, callbacks) };
}
