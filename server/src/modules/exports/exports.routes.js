import { fileSchema } from '../files/files.schemas.js';
import {
  newRentProofSchema,
  newStatementExportSchema,
  paidMonthsSchema,
} from './exports.schemas.js';
import { createRentProof, listPaidMonths } from './rentProof.service.js';
import { createStatementExport } from './statement.service.js';

export const exportRoutes = [
  {
    method: 'get',
    path: '/paid-months',
    operationId: 'listPaidMonths',
    summary: 'List the latest months whose rent is paid in full',
    access: 'tenant',
    response: { status: 200, schema: paidMonthsSchema },
    handle: (dependencies, { caller }) => listPaidMonths(dependencies, caller),
  },
  {
    method: 'post',
    path: '/rent-proofs',
    operationId: 'createRentProof',
    summary: 'Make one PDF with a rent receipt for each of the latest paid months',
    access: 'tenant',
    body: newRentProofSchema,
    writesPdf: true,
    response: { status: 201, schema: fileSchema },
    errors: { 409: ['no_paid_month'], 503: ['file_store_unavailable'] },
    handle: (dependencies, { caller, body }) =>
      createRentProof(dependencies, { ...body, tenant: caller }),
  },
  {
    method: 'post',
    path: '/statement-exports',
    operationId: 'createStatementExport',
    summary: 'Export the statement of one year or of every year, as PDF or CSV',
    access: 'tenant',
    body: newStatementExportSchema,
    writesPdf: true,
    response: { status: 201, schema: fileSchema },
    errors: { 503: ['file_store_unavailable'] },
    handle: (dependencies, { caller, body }) =>
      createStatementExport(dependencies, { ...body, tenant: caller }),
  },
];
