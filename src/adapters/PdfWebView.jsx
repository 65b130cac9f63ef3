import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useState } from 'react';
import { WebView } from 'react-native-webview';

// The page is given as HTML and loads nothing. This reserved name only gives it an origin.
const PAGE_URL = 'https://pdf-viewer.invalid/';

async function readViewerHtml() {
  const [asset] = await Asset.loadAsync(require('../../assets/generated/pdf-viewer.html'));
  return new File(asset.localUri).text();
}

/** Hosts the pdf.js page, because Android's WebView cannot display a PDF by itself. */
export function PdfWebView({ ref, onMessage, onError }) {
  const [html, setHtml] = useState(null);
  const handleReadError = useEffectEvent(onError);

  useEffect(() => {
    readViewerHtml().then(setHtml, (error) => handleReadError(error));
  }, []);

  if (!html) return null;
  return (
    <WebView
      ref={ref}
      source={{ html, baseUrl: PAGE_URL }}
      // A URL outside the whitelist would open in the browser instead of reaching the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => request.url === PAGE_URL}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      bounces={false}
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}
