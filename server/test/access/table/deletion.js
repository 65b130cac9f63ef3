import { createApplicant } from '../../support/accounts.js';
import { createRecord } from '../../support/client.js';
import { LANDLORD_TEXT } from '../fixture.js';
import { ANY_LANDLORD, ANY_USER, LANDLORD_ONLY } from '../policies.js';
import { nameRecord, queryLease } from './inputs.js';

const withRequest = {
  async createTarget({ landlord }) {
    const applicant = await createApplicant({ landlord, fullName: LANDLORD_TEXT });
    return createRecord(applicant.api, '/deletion-requests');
  },
};

export const deletionRows = [
  ['requestDeletion', ANY_USER, queryLease, { endsSessions: true }],
  ['adminListDeletionRequests', ANY_LANDLORD, () => ({}), withRequest],
  ['adminGetDeletionRequest', LANDLORD_ONLY, nameRecord('target'), withRequest],
  ['adminCompleteDeletionRequest', LANDLORD_ONLY, nameRecord('target'), withRequest],
];
