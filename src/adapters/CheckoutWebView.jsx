import { openURL } from 'expo-linking';
import { WebView } from 'react-native-webview';

const WEB_URL_PATTERN = /^(https?|about|blob|data):/i;

/** Hosts the provider's checkout and the bank's 3-D Secure pages until they reach `returnUrl`. */
export function CheckoutWebView({ url, returnUrl, onLoad, onReturn, onError }) {
  function shouldStartLoad(request) {
    if (request.url.startsWith(returnUrl)) {
      onReturn();
      return false;
    }
    if (WEB_URL_PATTERN.test(request.url)) return true;

    // Any other scheme opens the bank's app. Without that app, the bank's page offers another way.
    openURL(request.url).catch((error) => console.warn(`bank app did not open: ${error.code}`));
    return false;
  }

  function handleLoad({ nativeEvent }) {
    // Android does not call `onShouldStartLoadWithRequest` for a POST navigation.
    if (nativeEvent.url.startsWith(returnUrl)) onReturn();
    else onLoad();
  }

  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onLoad={handleLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      incognito
    />
  );
}
