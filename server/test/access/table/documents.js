import {
  buildSignatureImage,
  requestDocument,
  sendDocument,
  submitDocument,
} from '../../support/documents.js';
import { uploadUserFile } from '../../support/files.js';
import {
  ANY_LANDLORD,
  ANY_USER,
  LANDLORD_ONLY,
  LANDLORD_UPLOAD,
  LEASE_TENANTS,
  TENANT_ONLY,
  TENANT_UPLOAD,
} from '../policies.js';
import { nameRecord, queryLease } from './inputs.js';

const NEW_REQUEST = { type: 'amendment', title: 'Amendment', status: 'requested' };

const withSharedDocument = { createTarget: ({ tenant }) => sendDocument(tenant) };
const withPersonalDocument = {
  title: 'a personal document',
  createTarget: ({ tenant }) => sendDocument(tenant, { type: 'other' }),
};
const withRequest = { createTarget: ({ tenant }) => requestDocument(tenant) };
const withSubmission = {
  createTarget: async ({ tenant }) => submitDocument(tenant, await requestDocument(tenant)),
};

export async function buildSignature({ target }, user) {
  const { fileKey: imageKey } = await uploadUserFile(user, {
    content: await buildSignatureImage(),
  });
  return { params: { id: target.id }, body: { imageKey, docHash: target.fileHash } };
}

async function buildSubmission({ target }, user) {
  const { fileKey } = await uploadUserFile(user);
  return { params: { id: target.id }, body: { fileKeys: [fileKey] } };
}

async function buildSubmissionOfTenantFile({ directMessage }, user) {
  const { id } = await requestDocument(user);
  return { params: { id }, body: { fileKeys: directMessage.attachmentKeys } };
}

function buildDocumentWithLandlordFile({ sharedDocument: { fileKey } }, user) {
  return { body: { ...NEW_REQUEST, status: 'available', ownerUserId: user.userId, fileKey } };
}

async function buildChangeToLandlordFile({ sharedDocument: { fileKey } }, user) {
  const { id } = await sendDocument(user);
  return { params: { id }, body: { fileKey } };
}

export const documentRows = [
  ['listDocuments', ANY_USER, queryLease],
  ['getDocument', LEASE_TENANTS, nameRecord('sharedDocument')],
  ['getDocument', TENANT_ONLY, nameRecord('personalDocument'), { title: 'a personal document' }],
  ['signDocument', LEASE_TENANTS, buildSignature, withSharedDocument],
  ['signDocument', TENANT_ONLY, buildSignature, withPersonalDocument],
  ['submitDocument', TENANT_ONLY, buildSubmission, withRequest],
  ['submitDocument', TENANT_UPLOAD, buildSubmissionOfTenantFile, { title: "the tenant's file" }],
  [
    'adminCreateDocument',
    LANDLORD_ONLY,
    ({ lease }) => ({ body: { ...NEW_REQUEST, leaseId: lease.id } }),
  ],
  [
    'adminCreateDocument',
    LANDLORD_ONLY,
    ({ tenant }) => ({ body: { ...NEW_REQUEST, ownerUserId: tenant.userId } }),
    { title: 'the tenant as owner' },
  ],
  [
    'adminCreateDocument',
    LANDLORD_UPLOAD,
    buildDocumentWithLandlordFile,
    { title: "the landlord's file" },
  ],
  ['adminListDocuments', ANY_LANDLORD, queryLease],
  ['adminGetDocument', LANDLORD_ONLY, nameRecord('personalDocument')],
  [
    'adminUpdateDocument',
    LANDLORD_ONLY,
    nameRecord('target', { title: 'Notice' }),
    withSharedDocument,
  ],
  [
    'adminUpdateDocument',
    LANDLORD_UPLOAD,
    buildChangeToLandlordFile,
    { title: "the landlord's file" },
  ],
  ['adminDeleteDocument', LANDLORD_ONLY, nameRecord('target'), withRequest],
  ['adminAcceptDocument', LANDLORD_ONLY, nameRecord('target'), withSubmission],
  ['adminRejectDocument', LANDLORD_ONLY, nameRecord('target', { note: 'Blurred' }), withSubmission],
];
