import { screen } from '@testing-library/react-native';
import { createTenant } from '../server/backOffice';
import { openApp, pressButton } from './renderApp';

export async function openSettings(tenantOptions) {
  const tenant = await createTenant(tenantOptions);
  const phone = await openApp(tenant);
  await pressButton('Settings');
  await screen.findByText('Notify me about');
  return { tenant, phone };
}
