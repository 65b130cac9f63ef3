import { describe, expect, it } from 'vitest';
import { createApplicant, inviteTenant } from '../support/accounts.js';
import {
  createApplication,
  getApplication,
  setApplicationStatus,
} from '../support/applications.js';
import { listItems } from '../support/client.js';
import { submitDocument } from '../support/documents.js';
import { isFileStored } from '../support/files.js';
import { runQueuedJobs } from '../support/jobs.js';
import { listNotifications } from '../support/notifications.js';
import { connectRealtime } from '../support/realtime.js';
import { server } from '../support/testServer.js';

describe('GET /application', () => {
  it('answers 404 to a user who has none', async () => {
    const { applicant } = await createApplication();
    const otherApplicant = await createApplicant({ landlord: applicant.landlord });

    expect(await otherApplicant.api.get('/application')).toMatchObject({ status: 404 });
  });

  it('returns the newest application', async () => {
    const { applicant } = await createApplication();
    await createApplication({ applicant, listingTitle: 'Studio' });

    expect(await getApplication(applicant)).toMatchObject({ listingTitle: 'Studio' });
  });

  it('dates each status change', async () => {
    const { applicant, application } = await createApplication({ requiredPieces: [] });
    server.clock.advanceTime({ days: 2 });
    await setApplicationStatus(applicant, application, 'under_review');
    server.clock.advanceTime({ days: 3 });
    await setApplicationStatus(applicant, application, 'accepted');

    const { statusChanges } = await getApplication(applicant);

    expect(statusChanges).toEqual([
      { status: 'submitted', changedAt: expect.stringContaining('2027-01-08') },
      { status: 'under_review', changedAt: expect.stringContaining('2027-01-10') },
      { status: 'accepted', changedAt: expect.stringContaining('2027-01-13') },
    ]);
  });
});

describe('a status change', () => {
  it('notifies the applicant once, even when it is repeated', async () => {
    const { applicant, application } = await createApplication({ requiredPieces: [] });

    await setApplicationStatus(applicant, application, 'accepted');
    await setApplicationStatus(applicant, application, 'accepted');

    expect(await listNotifications(applicant)).toMatchObject([
      {
        kind: 'status',
        targetType: 'application',
        details: { status: 'accepted', title: 'Two rooms, Lille' },
      },
    ]);
  });

  it('sends application.updated', async () => {
    const { applicant, application } = await createApplication();
    const connection = await connectRealtime(applicant);

    await setApplicationStatus(applicant, application, 'under_review');

    expect(await connection.waitForFrame('application.updated')).toMatchObject({
      data: { applicationId: application.id },
    });
  });
});

describe('DELETE /admin/applications/:id', () => {
  it('deletes an application with its pieces, files and notifications', async () => {
    const { applicant, application, pieces } = await createApplication();
    const { fileKey } = await submitDocument(applicant, pieces[0]);

    await applicant.landlord.api.delete(`/admin/applications/${application.id}`);
    await runQueuedJobs();

    expect(await listItems(applicant.api, '/documents')).toEqual([]);
    expect(await listNotifications(applicant)).toEqual([]);
    expect(await isFileStored(fileKey)).toBe(false);
  });
});

describe("an invite's applicationId", () => {
  it("is stored when it is the invited user's", async () => {
    const { applicant, application } = await createApplication();
    const { landlord, email } = applicant;

    const { invite } = await inviteTenant({ landlord, email, applicationId: application.id });

    expect(invite.applicationId).toBe(application.id);
  });

  it("is refused when it is another user's", async () => {
    const { applicant, application } = await createApplication();

    const invitation = inviteTenant({
      landlord: applicant.landlord,
      applicationId: application.id,
    });

    await expect(invitation).rejects.toThrow('applicationId: belongs to a user with another email');
  });

  it("is not found when it is another landlord's", async () => {
    const { applicant, application } = await createApplication();

    const invitation = inviteTenant({ email: applicant.email, applicationId: application.id });

    await expect(invitation).rejects.toThrow('application not found');
  });
});
