import { describe, expect, it } from 'vitest';
import { createApplicant } from '../support/accounts.js';
import {
  createApplication,
  getApplication,
  setApplicationStatus,
} from '../support/applications.js';
import {
  getDocument,
  postSubmission,
  rejectDocument,
  requestDocument,
  submitDocument,
} from '../support/documents.js';
import { listNotifications } from '../support/notifications.js';

describe('an incomplete application', () => {
  it('sends one notification for all its pieces', async () => {
    const { applicant, application } = await createApplication();

    expect(await listNotifications(applicant)).toMatchObject([
      {
        kind: 'document',
        targetType: 'application',
        targetId: application.id,
        details: { event: 'requested', title: 'Two rooms, Lille' },
      },
    ]);
  });

  it('stays incomplete while a piece is missing', async () => {
    const { applicant, pieces } = await createApplication();

    await submitDocument(applicant, pieces[0]);

    expect(await getApplication(applicant)).toMatchObject({
      status: 'incomplete',
      missingPieceCount: 1,
      requiredPieces: [
        { label: 'Identity card', status: 'submitted' },
        { label: 'Payslips', status: 'requested' },
      ],
    });
  });

  it('returns to submitted once when its last pieces arrive at the same moment', async () => {
    const { applicant, pieces } = await createApplication();

    await Promise.all(pieces.map((piece) => submitDocument(applicant, piece)));

    expect(await getApplication(applicant)).toMatchObject({
      status: 'submitted',
      statusChanges: [{ status: 'submitted' }, { status: 'incomplete' }, { status: 'submitted' }],
    });
  });

  it('returns to submitted when the landlord deletes the last missing piece', async () => {
    const { applicant, application, pieces } = await createApplication();
    await submitDocument(applicant, pieces[0]);

    await applicant.landlord.api.delete(
      `/admin/applications/${application.id}/pieces/${pieces[1].id}`,
    );

    expect(await getApplication(applicant)).toMatchObject({ status: 'submitted' });
  });
});

describe('a complete application', () => {
  it('becomes incomplete when a piece is rejected', async () => {
    const { applicant, pieces } = await createApplication({
      requiredPieces: [{ label: 'Payslips' }],
    });
    await submitDocument(applicant, pieces[0]);

    await rejectDocument(applicant, pieces[0], { note: 'November is unreadable' }).expect(200);

    expect(await getApplication(applicant)).toMatchObject({
      status: 'incomplete',
      requiredPieces: [{ status: 'requested', requestedNote: 'November is unreadable' }],
    });
  });

  it('becomes incomplete when the landlord requests another piece', async () => {
    const { applicant, application } = await createApplication({ requiredPieces: [] });

    const response = await applicant.landlord.api
      .post(`/admin/applications/${application.id}/pieces`)
      .send({ requiredPieces: [{ label: 'Tax notice' }] });

    expect(response.body).toMatchObject({ status: 'incomplete', missingPieceCount: 1 });
  });
});

describe("a piece's documentId", () => {
  it('uses a document that the applicant has already sent', async () => {
    const applicant = await createApplicant();
    const { id: documentId } = await submitDocument(applicant, await requestDocument(applicant));

    const { application } = await createApplication({
      applicant,
      requiredPieces: [{ label: 'Identity card', documentId }],
    });

    expect(application).toMatchObject({
      status: 'submitted',
      requiredPieces: [{ documentId, status: 'submitted' }],
    });
  });

  it("refuses another user's document", async () => {
    const applicant = await createApplicant();
    const otherApplicant = await createApplicant({ landlord: applicant.landlord });
    const { id: documentId } = await requestDocument(otherApplicant);

    const creation = createApplication({
      applicant,
      requiredPieces: [{ label: 'Identity card', documentId }],
    });

    await expect(creation).rejects.toThrow('requiredPieces.documentId');
  });
});

describe('a decided application', () => {
  it('stays accepted when a piece is sent and rejected', async () => {
    const { applicant, pieces } = await createApplication({ status: 'accepted' });

    await rejectDocument(applicant, await submitDocument(applicant, pieces[0])).expect(200);

    expect(await getApplication(applicant)).toMatchObject({ status: 'accepted' });
  });

  it('refuses a piece once declined', async () => {
    const { applicant, application, pieces } = await createApplication();
    await setApplicationStatus(applicant, application, 'declined');

    const response = await postSubmission(applicant, pieces[0]);

    expect(response.body).toMatchObject({ status: 409, code: 'application_declined' });
  });

  it.each([
    ['accepted', false],
    ['declined', true],
  ])(
    'once %s, gives its pieces isApplicationDeclined %s',
    async (status, isApplicationDeclined) => {
      const { applicant, application, pieces } = await createApplication();

      await setApplicationStatus(applicant, application, status);

      expect(await getDocument(applicant, pieces[0])).toMatchObject({ isApplicationDeclined });
    },
  );

  it('no longer needs its missing pieces once declined', async () => {
    const { applicant, application, pieces } = await createApplication();

    await setApplicationStatus(applicant, application, 'declined');

    expect(await getDocument(applicant, pieces[0])).toMatchObject({ needsAction: false });
  });
});
