import { MessageFrame } from './MessageFrame';

/** A page cannot observe an iframe's navigation, so the fake provider reports it in a message. */
export function CheckoutFrame({ title, url, returnUrl, onLoad, onReturn }) {
  function handleMessage({ navigationUrl }) {
    if (navigationUrl?.startsWith(returnUrl)) onReturn();
  }

  return <MessageFrame title={title} src={url} onLoad={onLoad} onMessage={handleMessage} />;
}
