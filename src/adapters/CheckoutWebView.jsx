import { openURL } from 'expo-linking';
import { useRef } from 'react';
import { WebView } from 'react-native-webview';

const WEB_URL_PATTERN = /^(https?|about|blob|data):/i;
const INTENT_URL_PATTERN = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);/;

/** Android pages link to an app as "intent://…#Intent;scheme=…;end", which `openURL` cannot parse. */
function convertIntentUrl(url) {
  const match = url.match(INTENT_URL_PATTERN);
  if (!match) return url;

  const [, path, scheme] = match;
  return `${scheme}:${path}`;
}

// Without the bank's app, the bank's page offers another way to authenticate.
function openBankApp(url) {
  openURL(convertIntentUrl(url)).catch((error) => {
    console.warn(`bank app did not open: ${error.code}`);
  });
}

/** Hosts the provider's checkout and the bank's 3-D Secure pages until they reach `returnUrl`. */
export function CheckoutWebView({ url, returnUrl, onLoad, onReturn, onError }) {
  const webViewRef = useRef(null);
  const bankAppUrlRef = useRef(null);
  const hasReturnedRef = useRef(false);

  // Android loads a refused URL when the refusal takes over 250 ms, so both handlers can see it.
  function reportReturn() {
    if (hasReturnedRef.current) return;
    hasReturnedRef.current = true;
    onReturn();
  }

  function shouldStartLoad(request) {
    if (request.url.startsWith(returnUrl)) {
      reportReturn();
      return false;
    }
    if (WEB_URL_PATTERN.test(request.url)) return true;

    bankAppUrlRef.current = request.url;
    openBankApp(request.url);
    return false;
  }

  function handleLoad({ nativeEvent }) {
    // Android does not call `onShouldStartLoadWithRequest` for a POST navigation.
    if (nativeEvent.url.startsWith(returnUrl)) reportReturn();
    else onLoad();
  }

  // When Android loads the bank app's URL despite the refusal, its error page hides the bank's.
  function handleError(event) {
    if (event.nativeEvent.url === bankAppUrlRef.current) {
      event.preventDefault();
      webViewRef.current.goBack();
    } else {
      onError();
    }
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onLoad={handleLoad}
      onError={handleError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      // Android would load a new window into a WebView that is never displayed.
      setSupportMultipleWindows={false}
      incognito
    />
  );
}
