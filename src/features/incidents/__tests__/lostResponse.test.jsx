import { screen } from '@testing-library/react-native';
import { pick } from 'es-toolkit/object';
import {
  addPhotos,
  listIncidents,
  navigateToForm,
  openFilledForm,
  sendReport,
  TEXT_LABEL,
} from '../../../../test/app/incidents';
import { network } from '../../../../test/app/network';
import { fillField, pressButton, pressControl, restartApp } from '../../../../test/app/renderApp';
import { createPhotoFile } from '../../../../test/app/sampleFiles';

async function sendAndLoseResponse(requestLine = 'POST /incidents') {
  network.loseResponse(requestLine);
  await pressButton('Send report');
  await screen.findByText('You’re offline');
  network.restore(requestLine);
}

async function restartOnForm(phone) {
  restartApp(phone);
  await navigateToForm();
}

async function openFormAfterLostResponse() {
  const context = await openFilledForm({ files: [createPhotoFile({ name: 'tap.jpg' })] });
  await sendAndLoseResponse();
  await restartOnForm(context.phone);
  return context;
}

async function sendEditedReport() {
  await pressButton('Send report');
  await screen.findByText(/^Your report had already arrived/);
}

async function listReportsWithReplies(tenant) {
  const incidents = await listIncidents(tenant);
  return Promise.all(
    incidents.map(async ({ id, text }) => {
      const { items: replies } = await tenant.api.get(`/incidents/${id}/messages`);
      return { text, replies };
    }),
  );
}

describe('after a lost response', () => {
  it('creates one report when the send is retried', async () => {
    const { tenant } = await openFormAfterLostResponse();

    await sendReport();

    expect(await listReportsWithReplies(tenant)).toEqual([{ text: 'The tap leaks', replies: [] }]);
  });

  it('sends the changed fields and the new photo as a reply to the first report', async () => {
    const { tenant, phone } = await openFormAfterLostResponse();
    await fillField(TEXT_LABEL, 'The floor is wet too');
    await pressControl('radio', 'Kitchen');
    await fillField('When are you home? (optional)', 'After 5 pm');
    await addPhotos(phone, [createPhotoFile({ name: 'floor.jpg' })]);

    await sendEditedReport();

    const expectedReply = {
      text: 'Update to my report:\nThe floor is wet too\nRoom: Kitchen\nAt home: After 5 pm',
      attachments: [{ name: expect.stringMatching(/^floor\./) }],
    };
    expect(await listReportsWithReplies(tenant)).toMatchObject([
      { text: 'The tap leaks', replies: [expectedReply] },
    ]);
  });

  it('finds the first report after a second edit and a second lost response', async () => {
    const { tenant, phone } = await openFormAfterLostResponse();
    await fillField(TEXT_LABEL, 'The floor is wet too');
    await sendAndLoseResponse();
    await restartOnForm(phone);
    await fillField(TEXT_LABEL, 'The floor is flooded');

    await sendEditedReport();

    expect(await listReportsWithReplies(tenant)).toMatchObject([
      { text: 'The tap leaks', replies: [{ text: 'Update to my report:\nThe floor is flooded' }] },
    ]);
  });

  it('sends the reply once when its own response is lost', async () => {
    const { tenant, phone } = await openFormAfterLostResponse();
    const [incident] = await listIncidents(tenant);
    await fillField(TEXT_LABEL, 'The floor is wet too');
    await sendAndLoseResponse(`POST /incidents/${incident.id}/messages`);
    await restartOnForm(phone);

    await sendEditedReport();

    const [report] = await listReportsWithReplies(tenant);
    expect(report.replies).toHaveLength(1);
  });

  it('corrects a reply that arrived when its edit is then undone', async () => {
    const { tenant, phone } = await openFormAfterLostResponse();
    const [incident] = await listIncidents(tenant);
    await fillField(TEXT_LABEL, 'The floor is wet too');
    await sendAndLoseResponse(`POST /incidents/${incident.id}/messages`);
    await restartOnForm(phone);
    await fillField(TEXT_LABEL, 'The tap leaks');

    await sendEditedReport();

    const [report] = await listReportsWithReplies(tenant);
    expect(report.replies.map((reply) => reply.text)).toEqual([
      'Update to my report:\nThe tap leaks',
      'Update to my report:\nThe floor is wet too',
    ]);
  });

  it('does not repeat the photo of a reply that arrived', async () => {
    const { tenant, phone } = await openFormAfterLostResponse();
    const [incident] = await listIncidents(tenant);
    await addPhotos(phone, [createPhotoFile({ name: 'floor.jpg' })]);
    await sendAndLoseResponse(`POST /incidents/${incident.id}/messages`);
    await restartOnForm(phone);
    await fillField(TEXT_LABEL, 'The floor is wet too');

    await sendEditedReport();

    const [report] = await listReportsWithReplies(tenant);
    expect(report.replies.map((reply) => reply.attachmentKeys.length)).toEqual([0, 1]);
  });

  it('creates another report once the text and every photo are replaced', async () => {
    const { tenant, phone } = await openFormAfterLostResponse();
    await pressButton('Remove tap.jpg');
    await addPhotos(phone, [createPhotoFile({ name: 'lock.jpg' })]);
    await fillField(TEXT_LABEL, 'The lock is stuck');

    await sendReport();

    expect(await listReportsWithReplies(tenant)).toEqual([
      { text: 'The lock is stuck', replies: [] },
      { text: 'The tap leaks', replies: [] },
    ]);
  });

  it('finds the first report from a stored request that has only bodyJson and key', async () => {
    const { tenant, phone } = await openFilledForm();
    await sendAndLoseResponse();
    const drafts = JSON.parse(phone.storage.values.get('palier.drafts'));
    const requestKey = `${tenant.userId}:newIncident:${tenant.lease.id}:request`;
    drafts.state[requestKey] = pick(drafts.state[requestKey], ['bodyJson', 'key']);
    phone.storage.values.set('palier.drafts', JSON.stringify(drafts));
    await restartOnForm(phone);
    await fillField(TEXT_LABEL, 'The floor is wet too');

    await sendEditedReport();

    expect(await listIncidents(tenant)).toHaveLength(1);
  });
});

it('creates the edited report when the first request never reached the server', async () => {
  const { tenant } = await openFilledForm();
  network.answerWithProblem('POST /incidents', { status: 502, code: 'unknown' });
  await pressButton('Send report');
  await screen.findByText('Something went wrong. Please try again.');
  await screen.findByRole('button', { name: 'Send report', busy: false });
  network.restore('POST /incidents');
  await fillField(TEXT_LABEL, 'The floor is wet too');

  await sendReport();

  expect(await listReportsWithReplies(tenant)).toEqual([
    { text: 'The floor is wet too', replies: [] },
  ]);
});
