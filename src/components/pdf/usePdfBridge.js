import { useRef, useState } from 'react';

// The native bridge copies each message several times, so a 15 MB file is sent in parts.
// A multiple of 4 keeps each part valid base64.
const CHUNK_LENGTH = 512 * 1024;

/** The problem code of each pdf.js exception that the file itself causes. */
const ERROR_CODES = {
  PasswordException: 'pdf_password_protected',
  InvalidPDFException: 'file_unreadable',
};

/** Speaks the message protocol of the page in `pdf-viewer/`. */
export function usePdfBridge({ base64, backgroundColor, onLoad }) {
  const webViewRef = useRef(null);
  const [position, setPosition] = useState(null);
  const [failure, setFailure] = useState(null);

  function sendMessage(message) {
    webViewRef.current.postMessage(JSON.stringify(message));
  }

  function sendDocument() {
    for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
      sendMessage({ type: 'chunk', base64: base64.slice(offset, offset + CHUNK_LENGTH) });
    }
    sendMessage({ type: 'open', backgroundColor });
  }

  function handleFailure(errorName) {
    setPosition(null);
    setFailure({ code: ERROR_CODES[errorName] ?? 'unknown' });
  }

  function handleMessage(text) {
    const message = JSON.parse(text);
    if (message.type === 'ready') sendDocument();
    if (message.type === 'position') setPosition(message);
    if (message.type === 'loaded') onLoad?.();
    if (message.type === 'failed') handleFailure(message.errorName);
  }

  return {
    webViewProps: { ref: webViewRef, onMessage: handleMessage, onError: () => handleFailure() },
    position,
    failure,
    retry: () => setFailure(null),
    zoom: (scaleFactor) => sendMessage({ type: 'zoom', scaleFactor }),
  };
}
