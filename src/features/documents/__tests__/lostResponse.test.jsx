import { screen } from '@testing-library/react-native';
import { network } from '../../../../test/app/network';
import { pressButton } from '../../../../test/app/renderApp';
import { createPhotoFile } from '../../../../test/app/sampleFiles';
import { openRequest, pickFiles, sendPages } from '../../../../test/app/submissions';
import { submitDocument } from '../../../../test/server/documents';

async function sendAndLoseResponse({ document, phone }) {
  const requestLine = `POST /documents/${document.id}/submission`;
  await pickFiles(phone, createPhotoFile());
  network.intercept(requestLine, async (sendRequest) => {
    await sendRequest();
    return new Response(null, { status: 502 });
  });
  await pressButton('Send to landlord');
  await screen.findByText('Something went wrong. Please try again.');
  await screen.findByText('What you send now replaces your earlier file.');
  network.restore(requestLine);
}

async function rejectSubmission({ tenant, document }) {
  await tenant.admin.post(`/admin/documents/${document.id}/rejection`, { note: 'Blurred' });
  await screen.findByText(/Blurred/);
}

function getDocument({ tenant, document }) {
  return tenant.api.get(`/documents/${document.id}`);
}

it('submits the same pages again when the landlord has rejected them', async () => {
  const request = await openRequest();
  await sendAndLoseResponse(request);
  await rejectSubmission(request);

  await sendPages();

  expect(await getDocument(request)).toMatchObject({ status: 'submitted' });
});

it('submits once the pages that follow a rejection', async () => {
  const request = await openRequest();
  await submitDocument(request.tenant, request.document.id);
  await rejectSubmission(request);
  await sendAndLoseResponse(request);
  const { submittedAt } = await getDocument(request);

  await sendPages();

  expect(await getDocument(request)).toMatchObject({ submittedAt });
});
