import { screen } from '@testing-library/react-native';
import { createTenant, readSignInCode } from '../server/backOffice';
import { fillField, openApp, pressButton } from './renderApp';

export async function openSettings(tenantOptions) {
  const tenant = await createTenant(tenantOptions);
  const phone = await openApp(tenant);
  await pressButton('Settings');
  await screen.findByText('Notify me about');
  return { tenant, phone };
}

export async function signIn(email) {
  await fillField('E-mail', email);
  await pressButton('Send my code');
  await screen.findByText('Check your e-mail');
  await fillField('Six-digit code', await readSignInCode(email));
}

export function findSignInButton() {
  return screen.findByRole('button', { name: 'Send my code' });
}
