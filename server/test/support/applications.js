import { createApplicant } from './accounts.js';
import { createRecord, getBody } from './client.js';

/** Returns `{ applicant, application, pieces }`. Each piece has the `id` of its document. */
export async function createApplication({ applicant: givenApplicant, ...fields } = {}) {
  const applicant = givenApplicant ?? (await createApplicant());
  const application = await createRecord(applicant.landlord.api, '/admin/applications', {
    userId: applicant.userId,
    listingTitle: 'Two rooms, Lille',
    requiredPieces: [{ label: 'Identity card', type: 'identity' }, { label: 'Payslips' }],
    ...fields,
  });
  const pieces = application.requiredPieces.map((piece) => ({ id: piece.documentId }));
  return { applicant, application, pieces };
}

export function getApplication(applicant) {
  return getBody(applicant.api, '/application');
}

export async function setApplicationStatus({ landlord }, application, status) {
  await landlord.api.patch(`/admin/applications/${application.id}`).send({ status }).expect(200);
}
