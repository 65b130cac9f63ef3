import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { network } from './network';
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

// The query and the event share one tick, because a response could replace the element in between.
export function pressControl(role, name) {
  return waitFor(() => {
    fireEvent.press(screen.getByRole(role, { name, disabled: false }));
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export function fillField(label, text) {
  return waitFor(() => {
    fireEvent.changeText(screen.getByLabelText(label), text);
  });
}

/** Waits until the phone's stored cache contains `text`. */
export function waitForCachedText(phone, text) {
  return waitFor(() => expect(phone.storage.values.get('palier.cache')).toContain(text));
}

export function waitForOpenSocket() {
  return waitFor(() => expect(network.hasOpenSocket()).toBe(true));
}
