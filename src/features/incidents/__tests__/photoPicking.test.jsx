import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { openSettings } from 'expo-linking';
import {
  addPhotos,
  navigateToForm,
  openFilledForm,
  openForm,
  TEXT_LABEL,
} from '../../../../test/app/incidents';
import { pressButton, restartApp } from '../../../../test/app/renderApp';
import { createPhotoFile } from '../../../../test/app/sampleFiles';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => {}),
}));

async function openCameraDeniedSheet() {
  const { phone } = await openForm();
  phone.mediaPicker.denyCamera();
  await pressButton('Camera');
  await screen.findByText('Camera access is off');
  return phone;
}

it('offers the gallery when camera access is denied', async () => {
  const phone = await openCameraDeniedSheet();
  phone.mediaPicker.queueFiles(createPhotoFile());

  await pressButton('Choose from gallery');

  expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
  expect(phone.mediaPicker.takePhoto).not.toHaveBeenCalled();
});

it('links to the system settings when camera access is denied', async () => {
  await openCameraDeniedSheet();

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('adds the photo to the draft after a restart while the camera is open', async () => {
  const { phone } = await openFilledForm();
  phone.mediaPicker.interruptCamera(createPhotoFile({ name: 'pipe.png' }));
  await pressButton('Camera');
  await waitFor(() => expect(phone.mediaPicker.takePhoto).toHaveBeenCalled());

  restartApp(phone);
  await navigateToForm();

  expect(await screen.findByRole('button', { name: 'Remove pipe.png' })).toBeOnTheScreen();
  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('The tap leaks');
});

it('recovers the photo of an interrupted camera before the form is reopened', async () => {
  const { phone } = await openForm();
  phone.mediaPicker.interruptCamera(createPhotoFile({ name: 'pipe.png' }));
  await pressButton('Camera');
  await waitFor(() => expect(phone.mediaPicker.takePhoto).toHaveBeenCalled());

  restartApp(phone);

  await screen.findByText('Your photo was added to your draft.');
  expect(phone.storage.values.get('palier.drafts')).toContain('pipe.png');
});

it('limits the gallery selection to the remaining count', async () => {
  const { phone } = await openFilledForm();

  await addPhotos(phone, [createPhotoFile({ name: 'pipe.png' })]);

  expect(phone.mediaPicker.pickPhotos).toHaveBeenLastCalledWith({ maxCount: 4 });
});

it('keeps five photos when a picker returns six', async () => {
  const { phone } = await openForm();

  await addPhotos(
    phone,
    range(6).map((index) => createPhotoFile({ name: `${index}.png` })),
  );

  expect(await screen.findByText('The limit is 5, so the others weren’t added.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Gallery' })).not.toBeOnTheScreen();
  expect(phone.fileTransfer.files.size).toBe(5);
});

it('deletes the local file of a removed photo', async () => {
  const { phone } = await openFilledForm();

  await pressButton('Remove leak.png');

  expect(await screen.findByText('0 of 5')).toBeOnTheScreen();
  expect(phone.fileTransfer.files.size).toBe(0);
});
