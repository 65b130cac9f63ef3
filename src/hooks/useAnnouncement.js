import { useEffect } from 'react';
import { announceMessage } from '../utils/feedback';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
