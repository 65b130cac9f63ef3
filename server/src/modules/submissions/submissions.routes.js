import { idParamsSchema } from '../../http/fieldSchemas.js';
import { documentSchema } from '../documents/documents.schemas.js';
import { acceptanceSchema, rejectionSchema, submissionSchema } from './submissions.schemas.js';
import { acceptSubmission, rejectSubmission, submitDocument } from './submissions.service.js';

export const submissionRoutes = [
  {
    method: 'post',
    path: '/documents/:id/submission',
    operationId: 'submitDocument',
    summary: 'Send a requested document, or replace it until the landlord decides',
    access: 'user',
    params: idParamsSchema,
    body: submissionSchema,
    acceptsIdempotencyKey: true,
    writesPdf: true,
    response: { status: 201, schema: documentSchema },
    errors: {
      404: ['file_not_found'],
      409: ['document_not_requested', 'application_declined'],
      413: ['submission_too_large'],
      503: ['file_store_unavailable'],
    },
    handle: (dependencies, { caller: { landlordId, userId }, params, body }) =>
      submitDocument(dependencies, { ...body, landlordId, userId, documentId: params.id }),
  },
  {
    method: 'post',
    path: '/admin/documents/:id/acceptance',
    operationId: 'adminAcceptDocument',
    summary: 'Accept a submitted document, with the expiry date of a certificate',
    access: 'admin',
    params: idParamsSchema,
    body: acceptanceSchema,
    response: { status: 200, schema: documentSchema },
    errors: { 409: ['document_not_submitted'] },
    handle: (dependencies, { caller: { landlordId }, params, body }) =>
      acceptSubmission(dependencies, { landlordId, documentId: params.id, changes: body }),
  },
  {
    method: 'post',
    path: '/admin/documents/:id/rejection',
    operationId: 'adminRejectDocument',
    summary: 'Reject a submitted document, which requests it again unless the rejection is final',
    access: 'admin',
    params: idParamsSchema,
    body: rejectionSchema,
    response: { status: 200, schema: documentSchema },
    errors: { 409: ['document_not_submitted'] },
    handle: (dependencies, { caller: { landlordId }, params, body }) =>
      rejectSubmission(dependencies, { ...body, landlordId, documentId: params.id }),
  },
];
