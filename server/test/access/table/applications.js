import { createApplication } from '../../support/applications.js';
import { requestDocument } from '../../support/documents.js';
import { ANY_LANDLORD, APPLICANT_ONLY, LANDLORD_ONLY } from '../policies.js';
import { nameRecord } from './inputs.js';

const NEW_PIECES = { requiredPieces: [{ label: 'Tax notice' }] };

const withApplication = {
  createTarget: async ({ applicant }) => (await createApplication({ applicant })).application,
};

function buildApplicationWithDocument({ target, applicant, tenant }, user) {
  const { userId } = user === tenant ? applicant : user;
  const requiredPieces = [{ label: 'Identity card', documentId: target.id }];
  return { body: { userId, listingTitle: 'Studio', requiredPieces } };
}

export const applicationRows = [
  ['getApplication', APPLICANT_ONLY],
  [
    'getDocument',
    APPLICANT_ONLY,
    ({ application }) => ({ params: { id: application.requiredPieces[0].documentId } }),
    { title: "an application's piece" },
  ],
  [
    'adminCreateApplication',
    LANDLORD_ONLY,
    ({ applicant: { userId } }) => ({ body: { ...NEW_PIECES, userId, listingTitle: 'Studio' } }),
  ],
  [
    'adminCreateApplication',
    LANDLORD_ONLY,
    buildApplicationWithDocument,
    {
      title: "the applicant's document",
      createTarget: ({ applicant }) => requestDocument(applicant),
    },
  ],
  ['adminListApplications', ANY_LANDLORD, ({ applicant: { userId } }) => ({ query: { userId } })],
  ['adminGetApplication', LANDLORD_ONLY, nameRecord('application')],
  [
    'adminUpdateApplication',
    LANDLORD_ONLY,
    nameRecord('target', { status: 'under_review' }),
    withApplication,
  ],
  ['adminDeleteApplication', LANDLORD_ONLY, nameRecord('target'), withApplication],
  ['adminAddApplicationPieces', LANDLORD_ONLY, nameRecord('target', NEW_PIECES), withApplication],
  [
    'adminDeleteApplicationPiece',
    LANDLORD_ONLY,
    ({ target }) => ({
      params: { id: target.id, documentId: target.requiredPieces[0].documentId },
    }),
    withApplication,
  ],
];
