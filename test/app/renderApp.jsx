import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createPhone } from './phone';

export function renderApp(phone = createPhone()) {
  render(<App adapters={phone} />);
  return phone;
}

export function restartApp(phone) {
  screen.unmount();
  renderApp(phone);
}

/** Returns a phone on which `user` has already signed in. */
export function createSignedInPhone({ credentials }) {
  const phone = createPhone();
  const session = { state: { userId: credentials.userId }, version: 1 };
  phone.secureStorage.values.set('palier.credentials', JSON.stringify(credentials));
  phone.storage.values.set('palier.session', JSON.stringify(session));
  return phone;
}

/** Starts the app as `user`, waits for the tabs, and returns the phone. */
export async function openApp(user, phone = createSignedInPhone(user)) {
  renderApp(phone);
  await screen.findAllByRole('tab');
  return phone;
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until the phone's stored cache contains `text`. */
export function waitForCachedText(phone, text) {
  return waitFor(() => expect(phone.storage.values.get('palier.cache')).toContain(text));
}

export async function sendPdfViewerMessage(message) {
  fireEvent(await screen.findByTestId('pdf-web-view'), 'message', JSON.stringify(message));
}

/** Plays the viewer page's part, and returns the bytes that the app gave it to display. */
export async function loadDisplayedPdf(phone) {
  await sendPdfViewerMessage({ type: 'ready' });
  await sendPdfViewerMessage({ type: 'position', pageNumber: 1, pageCount: 1 });
  await sendPdfViewerMessage({ type: 'loaded' });

  const chunks = phone.pdfMessages.splice(0).filter((message) => message.type === 'chunk');
  return Buffer.concat(chunks.map((chunk) => Buffer.from(chunk.base64, 'base64')));
}
