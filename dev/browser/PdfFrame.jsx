import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';
import { MessageFrame } from './MessageFrame';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };
</script>`;

async function fetchViewerHtml() {
  const response = await fetch(
    Asset.fromModule(require('../../assets/generated/pdf-viewer.html')).uri,
  );
  const html = await response.text();
  return html.replace('<head>', `<head>${BRIDGE_SCRIPT}`);
}

// Fetched at start, so that the viewer works offline as it does on a phone.
const viewerHtmlPromise = fetchViewerHtml();

export function PdfFrame({ ref, title, onMessage }) {
  const [html, setHtml] = useState(null);

  useEffect(() => {
    viewerHtmlPromise.then(setHtml);
  }, []);

  return html && <MessageFrame ref={ref} title={title} srcDoc={html} onMessage={onMessage} />;
}
