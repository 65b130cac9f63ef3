import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * Closes a sheet, then calls `onPick(source)`. iOS cannot present a picker or another Modal while
 * a Modal is being dismissed, so it waits for the Modal's `onDismiss`, which Android never calls.
 */
export function useSourceChoice({ onClose, onPick }) {
  const chosenSourceRef = useRef(null);

  function chooseSource(source) {
    onClose();
    if (Platform.OS === 'ios') chosenSourceRef.current = source;
    else onPick(source);
  }

  function handleDismiss() {
    const source = chosenSourceRef.current;
    chosenSourceRef.current = null;
    if (source) onPick(source);
  }

  return { chooseSource, handleDismiss };
}
