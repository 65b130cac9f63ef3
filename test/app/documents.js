import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { loadDisplayedPdf } from './pdfViewer';
import { openApp, pressButton, pressControl, pressTab } from './renderApp';

const SIGNATURE_POINTS = [
  { x: 40, y: 120 },
  { x: 120, y: 30 },
  { x: 200, y: 130 },
  { x: 300, y: 60 },
];

export async function pressDocumentRow(title) {
  await pressTab(/^Documents/);
  await pressButton(title);
}

/** Starts the app as `user`, presses the row of the Documents tab, and returns the phone. */
export async function openDocumentRow(user, title) {
  const phone = await openApp(user);
  await pressDocumentRow(title);
  return phone;
}

export async function drawSignature(points = SIGNATURE_POINTS) {
  await screen.findByLabelText('Signature pad');
  await act(async () => fireGestureHandler(getByGestureTestId('signature-gesture'), points));
}

export function tickConfirmation() {
  return pressControl('checkbox', 'I have read this document');
}

/** Opens Sign from a document or an inspection, and returns the bytes of its preview. */
export async function openSignForm(phone) {
  await pressButton('Continue to sign');
  await screen.findByLabelText('Signature pad');
  return loadDisplayedPdf(phone);
}

export async function submitSignForm() {
  await tickConfirmation();
  await drawSignature();
  await pressButton('Sign document');
}
