import { buildImage, setNewLogo, uploadUserFile } from '../../support/files.js';
import {
  ANY_LANDLORD,
  ANY_USER,
  LANDLORD_ONLY,
  LEASE_TENANTS,
  PUBLIC,
  TENANT_ONLY,
} from '../policies.js';

const FILE_KINDS = [
  ['a receipt', LEASE_TENANTS, ({ payment }) => payment.receipt.fileKey],
  ['an incident photo', LEASE_TENANTS, ({ incident }) => incident.photoKeys[0]],
  ['an inspection photo', LEASE_TENANTS, ({ inspection }) => inspection.rooms[0].photoKeys[0]],
  ['a shared document', LEASE_TENANTS, ({ sharedDocument }) => sharedDocument.fileKey],
  ['a personal document', TENANT_ONLY, ({ personalDocument }) => personalDocument.fileKey],
  ['a direct attachment', TENANT_ONLY, ({ directMessage }) => directMessage.attachmentKeys[0]],
];

function buildFileUrlRows([title, userPolicy, getFileKey]) {
  const buildInput = (fixture) => ({ params: { key: getFileKey(fixture) } });
  return [
    ['getFileUrl', userPolicy, buildInput, { title }],
    ['adminGetFileUrl', LANDLORD_ONLY, buildInput, { title }],
  ];
}

async function buildUpload() {
  return { body: { name: 'kitchen.jpg' }, file: await buildImage({ width: 8, height: 8 }) };
}

function buildSignedDownload({ target: { fileKey, url } }) {
  return { params: { key: fileKey }, query: Object.fromEntries(new URL(url).searchParams) };
}

export const fileRows = [
  ...FILE_KINDS.flatMap(buildFileUrlRows),
  ['uploadFile', ANY_USER, buildUpload],
  ['adminUploadFile', ANY_LANDLORD, buildUpload],
  [
    'downloadFile',
    PUBLIC,
    buildSignedDownload,
    { createTarget: ({ tenant }) => uploadUserFile(tenant) },
  ],
  [
    'downloadLogo',
    PUBLIC,
    ({ target }) => ({ params: { key: target.fileKey } }),
    { createTarget: setNewLogo },
  ],
];
