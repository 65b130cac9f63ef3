import { screen } from '@testing-library/react-native';
import { network } from '../../../../test/app/network';
import { fillField, pressButton } from '../../../../test/app/renderApp';
import { openSettings } from '../../../../test/app/settings';

async function openProfile() {
  const { tenant } = await openSettings();
  await pressButton(/^Profile/);
  return tenant;
}

async function saveField(label, text) {
  await fillField(label, text);
  await pressButton('Save');
}

describe('saving', () => {
  it('returns to Settings with the new name', async () => {
    await openProfile();

    await saveField('Full name', ' Camille  Durand ');

    expect(
      await screen.findByRole('button', { name: /^Profile, Camille Durand,/ }),
    ).toBeOnTheScreen();
  });

  it.each(['06 12 34 56 78', '06.12.34.56.78', '+33 6 12 34 56 78'])(
    'shows "%s" as 06 12 34 56 78',
    async (phoneNumber) => {
      await openProfile();
      await saveField('Phone', phoneNumber);

      await pressButton(/^Profile/);

      expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('06 12 34 56 78');
    },
  );

  it('removes a phone number that was cleared', async () => {
    const tenant = await openProfile();
    await tenant.api.patch('/me', { phone: '0612345678' });
    await screen.findByDisplayValue('06 12 34 56 78');

    await saveField('Phone', ' ');

    await screen.findByText('Profile saved');
    expect(await tenant.api.get('/me')).toMatchObject({ phone: null });
  });

  it.each([
    ['Full name', ' ', /^Enter your name/],
    ['Phone', '06 12', /^Check this number/],
  ])('explains an invalid %s', async (label, text, expectedMessage) => {
    await openProfile();

    await saveField(label, text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the typed text while offline', async () => {
    await openProfile();
    network.setConnected(false);

    await saveField('Full name', 'Camille Durand');

    await screen.findByText('You’re offline');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Camille Durand');
  });
});

describe('going back', () => {
  it('asks nothing when no field changed', async () => {
    await openProfile();

    await pressButton('Back');

    expect(await screen.findByText('Notify me about')).toBeOnTheScreen();
  });

  it('keeps the typed text when the user keeps editing', async () => {
    await openProfile();
    await fillField('Full name', 'Camille Durand');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Camille Durand');
  });

  it('drops the typed text when the user confirms', async () => {
    await openProfile();
    await fillField('Full name', 'Camille Durand');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(
      await screen.findByRole('button', { name: /^Profile, Camille Martin,/ }),
    ).toBeOnTheScreen();
  });
});
