import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { useLocales } from 'expo-localization';
import { network } from '../../../../test/app/network';
import { fillField, pressButton, renderApp } from '../../../../test/app/renderApp';
import { createClient, inviteTenant, readSignInCode } from '../../../../test/server/backOffice';

async function submitEmail(email) {
  await fillField('E-mail', email);
  await pressButton('Send my code');
}

async function openCodeScreen() {
  const { email } = await inviteTenant({ balanceCents: 75000 });
  const phone = renderApp();
  await submitEmail(email);
  await screen.findByText('Check your e-mail');

  const code = await readSignInCode(email);
  return { phone, email, code, incorrectCode: code === '000000' ? '000001' : '000000' };
}

async function enterCodeAfterFiveFailures() {
  const { email, code, incorrectCode } = await openCodeScreen();
  await Promise.allSettled(
    range(5).map(() => createClient().post('/auth/verify', { email, code: incorrectCode })),
  );
  await fillField('Six-digit code', code);
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe('Sign in', () => {
  it('says that no landlord has invited an unknown address', async () => {
    renderApp();

    await submitEmail('stranger@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'No landlord has invited this address',
    );
  });

  it('explains a malformed address', async () => {
    renderApp();

    await submitEmail('camille');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter an e-mail address/);
  });

  it('is blocked offline', async () => {
    network.setConnected(false);
    renderApp();

    await submitEmail('camille@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent('You’re offline');
  });

  it("uses the phone's first supported language", async () => {
    useLocales.mockReturnValue([{ languageCode: 'br' }, { languageCode: 'fr' }]);

    renderApp();

    expect(await screen.findByRole('button', { name: 'Recevoir mon code' })).toBeOnTheScreen();
  });
});

describe('Code', () => {
  it('accepts a pasted code with spaces', async () => {
    const { code } = await openCodeScreen();

    await fillField('Six-digit code', ` ${code.slice(0, 3)} ${code.slice(3)} `);

    expect(await screen.findByText('Balance due')).toBeOnTheScreen();
  });

  it("opens Home in the landlord's color", async () => {
    const { code } = await openCodeScreen();

    await fillField('Six-digit code', code);

    expect(await screen.findByRole('button', { name: 'Pay 750.00 €' })).toHaveStyle({
      backgroundColor: '#0F6E56',
    });
  });

  it('keeps the token in secure storage only', async () => {
    const { phone, code } = await openCodeScreen();

    await fillField('Six-digit code', code);
    await screen.findByText('Balance due');

    const { token } = JSON.parse(phone.secureStorage.values.get('palier.credentials'));
    expect([...phone.storage.values.values()].join()).not.toContain(token);
  });

  it('reports an incorrect code', async () => {
    const { incorrectCode } = await openCodeScreen();

    await fillField('Six-digit code', incorrectCode);

    expect(await screen.findByRole('alert')).toHaveTextContent(/^That code isn’t right/);
  });

  it('says how long to wait after five wrong tries', async () => {
    await enterCodeAfterFiveFailures();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Wait 15 min/);
  });

  it('offers a new code only at the end of that wait', async () => {
    await enterCodeAfterFiveFailures();

    expect(await screen.findByText(/^Send a new code in 1[45]:\d\d$/)).toBeOnTheScreen();
  });

  it('sends a new code on request after 45 seconds', async () => {
    await openCodeScreen();
    // The countdown reads its end time in an effect, which has run once the text changes.
    await screen.findByText(/^Send a new code in (?!0:45)/);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 45_000);

    await pressButton('Send a new code');

    expect(await screen.findByText('We sent you a new code')).toBeOnTheScreen();
  });
});
