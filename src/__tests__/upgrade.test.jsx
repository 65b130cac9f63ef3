import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { navigateToForm, TEXT_LABEL } from '../../test/app/incidents';
import { network } from '../../test/app/network';
import { createPhone } from '../../test/app/phone';
import { pressTab, renderApp } from '../../test/app/renderApp';

const RECORDINGS_DIRECTORY = path.join(__dirname, '../../test/releases');
const RECORDING_NAMES = readdirSync(RECORDINGS_DIRECTORY).filter((name) => name.endsWith('.json'));

/** The app starts offline, because the test server does not know the recorded session. */
function openRecordedPhone(recordingName) {
  const recording = JSON.parse(readFileSync(path.join(RECORDINGS_DIRECTORY, recordingName)));
  const phone = createPhone();
  for (const storageName of ['storage', 'secureStorage']) {
    for (const [key, value] of Object.entries(recording[storageName])) {
      phone[storageName].values.set(key, value);
    }
  }
  for (const [uri, content] of Object.entries(recording.files)) {
    phone.fileTransfer.files.set(uri, Buffer.from(content, 'base64'));
  }
  network.setConnected(false);
  renderApp(phone);
}

describe.each(RECORDING_NAMES)('a phone with the storage of %s', (recordingName) => {
  it('stays signed in, with its cached balance', async () => {
    openRecordedPhone(recordingName);

    expect(await screen.findAllByText(/^750\.00\s€$/)).not.toHaveLength(0);
  });

  it('shows its cached messages', async () => {
    openRecordedPhone(recordingName);

    await pressTab(/^Messages/);

    expect(await screen.findByText('The plumber comes at nine')).toBeOnTheScreen();
  });

  it('keeps its message draft', async () => {
    openRecordedPhone(recordingName);

    await pressTab(/^Messages/);

    expect(await screen.findByLabelText('Write a message')).toHaveDisplayValue('I will be home');
  });

  it('keeps its incident draft with the photo', async () => {
    openRecordedPhone(recordingName);

    await navigateToForm();

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('The tap leaks');
    expect(screen.getByRole('button', { name: 'Remove leak.png' })).toBeOnTheScreen();
  });
});
