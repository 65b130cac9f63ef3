import { useEffect, useImperativeHandle, useRef } from 'react';

/** An iframe with a WebView's messaging: `ref.postMessage` and `onMessage`. */
export function MessageFrame({ ref, onMessage, ...frameProps }) {
  const frameRef = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => frameRef.current.contentWindow.postMessage(data, '*'),
  }));

  useEffect(() => {
    function handleMessage(event) {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
      {...frameProps}
    />
  );
}
