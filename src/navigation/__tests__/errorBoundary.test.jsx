import { screen } from '@testing-library/react-native';
import { network } from '../../../test/app/network';
import { createSignedInPhone, pressButton, renderApp } from '../../../test/app/renderApp';
import { createTenant } from '../../../test/server/backOffice';

describe('a screen that crashes', () => {
  it('offers a way back', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    network.intercept('GET /home', () => Response.json({}));
    renderApp(createSignedInPhone(await createTenant()));
    await screen.findByText('Something went wrong');
    consoleError.mockRestore();

    network.restore('GET /home');
    await pressButton('Back to the start');

    expect(await screen.findByText('Balance due')).toBeOnTheScreen();
  });
});
