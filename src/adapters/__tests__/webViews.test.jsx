import { fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { CheckoutWebView } from '../CheckoutWebView';
import { PdfWebView } from '../PdfWebView';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
const mockGoBack = jest.fn();
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});

describe('CheckoutWebView', () => {
  const RETURN_URL = 'https://api.palier.example/payments/return';

  function renderCheckout() {
    const handlers = { onReturn: jest.fn(), onError: jest.fn() };
    render(<CheckoutWebView url="https://pay.example/1" returnUrl={RETURN_URL} {...handlers} />);
    const webView = screen.getByTestId('web-view');
    return {
      webView,
      ...handlers,
      shouldLoad: (url) => webView.props.onShouldStartLoadWithRequest({ url }),
    };
  }

  it("follows a redirect to the bank's 3-D Secure page", () => {
    expect(renderCheckout().shouldLoad('https://acs.bank.example/challenge')).toBe(true);
  });

  it("opens the bank's app outside the sheet", () => {
    renderCheckout().shouldLoad('mybank://approve');

    expect(openURL).toHaveBeenCalledWith('mybank://approve');
  });

  it("opens the bank's app from an Android intent URL", () => {
    renderCheckout().shouldLoad('intent://approve?id=1#Intent;package=com.bank;scheme=mybank;end');

    expect(openURL).toHaveBeenCalledWith('mybank://approve?id=1');
  });

  it("returns to the bank's page when its app's URL loads anyway", () => {
    const { webView, shouldLoad, onError } = renderCheckout();
    const url = 'mybank://approve';
    shouldLoad(url);

    fireEvent(webView, 'error', { nativeEvent: { url }, preventDefault: jest.fn() });

    expect(mockGoBack).toHaveBeenCalledTimes(1);
    expect(onError).not.toHaveBeenCalled();
  });

  it('reports a page that fails to load', () => {
    const { webView, onError } = renderCheckout();

    fireEvent(webView, 'error', { nativeEvent: { url: 'https://pay.example/1' } });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports a return once when the refused URL loads anyway', () => {
    const { webView, shouldLoad, onReturn } = renderCheckout();

    shouldLoad(RETURN_URL);
    fireEvent(webView, 'load', { nativeEvent: { url: RETURN_URL } });

    expect(onReturn).toHaveBeenCalledTimes(1);
  });

  it("reports the return URL with the provider's query", () => {
    const { shouldLoad, onReturn } = renderCheckout();

    shouldLoad(`${RETURN_URL}?status=succeeded`);

    expect(onReturn).toHaveBeenCalledTimes(1);
  });

  it('reports a return that was not announced before it loaded', () => {
    const { webView, onReturn } = renderCheckout();

    fireEvent(webView, 'load', { nativeEvent: { url: RETURN_URL } });

    expect(onReturn).toHaveBeenCalledTimes(1);
  });
});

describe('PdfWebView', () => {
  function renderViewer() {
    const file = new File(Paths.cache, 'pdf-viewer.html');
    file.write('<html>viewer</html>');
    jest.spyOn(Asset, 'loadAsync').mockResolvedValue([{ localUri: file.uri }]);
    render(<PdfWebView onError={jest.fn()} />);
    return screen.findByTestId('web-view');
  }

  it('loads the bundled page', async () => {
    const webView = await renderViewer();

    expect(webView.props.source.html).toBe('<html>viewer</html>');
  });

  it('blocks navigation to a link', async () => {
    const webView = await renderViewer();

    expect(webView.props.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
  });
});
