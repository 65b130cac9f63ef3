import { screen } from '@testing-library/react-native';
import { loadDisplayedPdf } from '../../../../test/app/pdfViewer';
import { openApp, pressButton } from '../../../../test/app/renderApp';
import { createPhotoFile } from '../../../../test/app/sampleFiles';
import { createApplicant } from '../../../../test/server/backOffice';
import {
  createApplication,
  requestDocument,
  submitDocument,
} from '../../../../test/server/documents';

/** The identity card is sent and the tax notice is missing. */
async function openApplication() {
  const applicant = await createApplicant();
  const { id, requiredPieces } = await createApplication(applicant);
  const identityCard = await submitDocument(applicant, requiredPieces[0].documentId);
  const phone = await openApp(applicant);
  await screen.findByText('Two rooms with balcony');
  const setStatus = (status) => applicant.admin.patch(`/admin/applications/${id}`, { status });
  return { applicant, identityCard, phone, setStatus };
}

it('replaces the empty state when the landlord creates the application', async () => {
  const applicant = await createApplicant();
  await openApp(applicant);
  await screen.findByText('No application yet');

  await createApplication(applicant);

  expect(await screen.findByText('Two rooms with balcony')).toBeOnTheScreen();
});

it('dates the steps that have happened', async () => {
  await openApplication();

  expect(screen.getAllByRole('listitem').map((step) => step.props['aria-label'])).toEqual([
    expect.stringMatching(/^Submitted · \d+\s\w+ \d{4} · done$/),
    expect.stringMatching(/^Documents missing · \d+\s\w+ \d{4} · 1 still to send · current step$/),
    'Under review · to come',
    'Decision · to come',
  ]);
});

it('counts the pieces that were sent', async () => {
  await openApplication();

  expect(screen.getByText('1 of 2 sent')).toBeOnTheScreen();
});

it('advances when the last missing piece is sent', async () => {
  const { phone } = await openApplication();
  phone.mediaPicker.queueFiles(createPhotoFile());
  await pressButton('Upload Tax notice');
  await pressButton('Take a photo');
  await screen.findByText('Page 1');

  await pressButton('Send to landlord');

  expect(await screen.findByText('Documents received')).toBeOnTheScreen();
});

it('asks again for a rejected piece, with the reason', async () => {
  const { applicant, identityCard } = await openApplication();

  await applicant.admin.post(`/admin/documents/${identityCard.id}/rejection`, { note: 'Blurred' });

  expect(await screen.findByText('Blurred')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload Identity card' })).toBeOnTheScreen();
});

it('leaves no copy of a viewed piece on the phone', async () => {
  const { phone } = await openApplication();

  await pressButton('Identity card');
  await loadDisplayedPdf(phone);

  expect([...phone.fileTransfer.files.keys()]).toEqual([]);
});

it('announces an acceptance', async () => {
  const { setStatus } = await openApplication();

  await setStatus('accepted');

  expect(await screen.findByText('Application accepted')).toBeOnTheScreen();
});

it('asks for no missing piece once declined', async () => {
  const { setStatus } = await openApplication();

  await setStatus('declined');

  await screen.findByText('Not this time');
  expect(screen.queryByText('Tax notice')).not.toBeOnTheScreen();
});

it('offers no replacement of a piece once declined', async () => {
  const { setStatus } = await openApplication();
  await setStatus('declined');
  await screen.findByText('Not this time');

  await pressButton('Identity card');

  await screen.findByRole('button', { name: 'Share' });
  expect(screen.queryByRole('button', { name: 'Replace' })).not.toBeOnTheScreen();
});

it('closes an open upload form when the application is declined', async () => {
  const { setStatus } = await openApplication();
  await pressButton('Upload Tax notice');
  await screen.findByText('Photograph each page');

  await setStatus('declined');

  expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
});

it('promises no review of a piece once declined', async () => {
  const { setStatus } = await openApplication();
  await pressButton('Identity card');

  await setStatus('declined');

  expect(await screen.findByText('Your landlord no longer needs this document.')).toBeOnTheScreen();
});

it('lists a requested document that is not a piece', async () => {
  const applicant = await createApplicant();
  await requestDocument(applicant, { title: 'Guarantor’s letter' });
  await openApp(applicant);

  await pressButton('Guarantor’s letter');

  expect(await screen.findByText('Photograph each page')).toBeOnTheScreen();
});
