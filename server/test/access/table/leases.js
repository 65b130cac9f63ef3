import { createLease, generateEmail, inviteTenant } from '../../support/accounts.js';
import { uploadLandlordFile } from '../../support/files.js';
import { ANY_LANDLORD, LANDLORD_ONLY, LANDLORD_UPLOAD } from '../policies.js';
import { nameRecord, nameTenant, queryResidence } from './inputs.js';

const LEASE_FIELDS = { unitLabel: 'Apt 1A', startDate: '2026-01-01', rentDueDay: 5 };

const withLease = { createTarget: ({ landlord }) => createLease(landlord) };
const withInvitee = { createTarget: ({ landlord }) => inviteTenant({ landlord }) };
const withImage = { createTarget: ({ landlord }) => uploadLandlordFile(landlord) };

async function buildMoveToTenantResidence({ lease: { residenceId } }, user) {
  const { id } = await createLease(user.landlord);
  return { params: { id }, body: { residenceId } };
}

function buildTenantInvite({ target }) {
  return {
    body: { email: generateEmail(), fullName: 'Nora Petit', role: 'tenant', leaseId: target.id },
  };
}

function buildApplicantInvite({ applicant: { email }, application }) {
  return {
    body: { email, fullName: 'Nora Petit', role: 'applicant', applicationId: application.id },
  };
}

export const leaseRows = [
  ['adminGetLandlord', ANY_LANDLORD],
  [
    'adminUpdateLandlord',
    LANDLORD_UPLOAD,
    ({ target }) => ({ body: { logoFileKey: target.fileKey } }),
    withImage,
  ],
  ['adminListActivity', ANY_LANDLORD],
  [
    'adminCreateLease',
    LANDLORD_ONLY,
    ({ lease: { residenceId } }) => ({ body: { ...LEASE_FIELDS, residenceId } }),
  ],
  ['adminListLeases', ANY_LANDLORD, queryResidence],
  ['adminGetLease', LANDLORD_ONLY, nameRecord('lease')],
  ['adminUpdateLease', LANDLORD_ONLY, nameRecord('target', LEASE_FIELDS), withLease],
  [
    'adminUpdateLease',
    LANDLORD_ONLY,
    buildMoveToTenantResidence,
    { title: "the tenant's residence" },
  ],
  ['adminCreateInvite', LANDLORD_ONLY, buildTenantInvite, withLease],
  ['adminCreateInvite', LANDLORD_ONLY, buildApplicantInvite, { title: 'an application' }],
  ['adminListInvites', ANY_LANDLORD],
  ['adminGetInvite', LANDLORD_ONLY, ({ tenant }) => ({ params: { id: tenant.invite.id } })],
  [
    'adminWithdrawInvite',
    LANDLORD_ONLY,
    ({ target }) => ({ params: { id: target.invite.id } }),
    withInvitee,
  ],
  [
    'adminRemoveTenant',
    LANDLORD_ONLY,
    ({ target }) => ({ params: { id: target.lease.id, userId: target.userId } }),
    withInvitee,
  ],
  ['adminListUsers', ANY_LANDLORD, ({ tenant: { email } }) => ({ query: { email } })],
  ['adminGetUser', LANDLORD_ONLY, nameTenant()],
  [
    'adminUpdateUser',
    LANDLORD_ONLY,
    ({ target }) => ({ params: { id: target.userId }, body: { email: generateEmail() } }),
    withInvitee,
  ],
];
