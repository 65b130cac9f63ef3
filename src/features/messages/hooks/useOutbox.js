import { useMutation, useMutationState } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect } from 'react';
import { useAccount } from '../../../contexts/AccountContext';
import { useDraft } from '../../../hooks/useDraft';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { playSuccessHaptic } from '../../../utils/feedback';
import { useMessageSender } from './useMessageSender';

const EMPTY_OUTBOX = { entries: [] };
const MUTATION_KEY = ['sendMessage'];

function isStored(entry, newestPage) {
  return newestPage?.items.some((message) => message.clientId === entry.clientId);
}

/**
 * The text messages that are not in `newestPage` yet, newest first. An entry without a request in
 * flight has failed, so one that a restart interrupted waits for the user's retry.
 */
export function useOutbox(thread, newestPage) {
  const { id: userId } = useAccount();
  const { showErrorToast } = useErrorMessages();
  const sendMessage = useMessageSender(thread);
  const { draft: outbox, updateDraft: updateOutbox } = useDraft(
    `outbox:${thread.id}`,
    EMPTY_OUTBOX,
  );

  const { mutate: sendEntry } = useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations of one scope run in turn, which keeps the messages in order.
    scope: { id: thread.id },
    mutationFn: ({ clientId, text }) => sendMessage({ clientId, text }),
    onSuccess: () => playSuccessHaptic(),
    onError: showErrorToast,
  });
  const sendingClientIds = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables.clientId,
  });

  function sendText(text) {
    const entry = { clientId: randomUUID(), text, createdAt: new Date().toISOString() };
    updateOutbox(({ entries }) => ({ entries: [entry, ...entries] }));
    sendEntry(entry);
  }

  const removeEntry = useCallback(
    ({ clientId }) =>
      updateOutbox(({ entries }) => ({
        entries: entries.filter((entry) => entry.clientId !== clientId),
      })),
    [updateOutbox],
  );

  useEffect(() => {
    outbox.entries.filter((entry) => isStored(entry, newestPage)).forEach(removeEntry);
  }, [outbox, newestPage, removeEntry]);

  const pendingMessages = outbox.entries
    .filter((entry) => !isStored(entry, newestPage))
    .map((entry) => ({
      ...entry,
      senderId: userId,
      attachments: [],
      pendingStatus: sendingClientIds.includes(entry.clientId) ? 'sending' : 'failed',
    }));

  return { pendingMessages, sendText, retryMessage: sendEntry, discardMessage: removeEntry };
}
