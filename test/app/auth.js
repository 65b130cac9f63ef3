import { screen } from '@testing-library/react-native';
import { readSignInCode } from '../server/backOffice';
import { fillField, pressButton } from './renderApp';

export async function signIn(email) {
  await fillField('E-mail', email);
  await pressButton('Send my code');
  await screen.findByText('Check your e-mail');
  await fillField('Six-digit code', await readSignInCode(email));
}

export function findSignInButton() {
  return screen.findByRole('button', { name: 'Send my code' });
}
