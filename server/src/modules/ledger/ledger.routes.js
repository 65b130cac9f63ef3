import { idParamsSchema } from '../../http/fieldSchemas.js';
import {
  balanceSchema,
  ledgerEntrySchema,
  ledgerPageSchema,
  ledgerQuerySchema,
  newLedgerEntrySchema,
} from './ledger.schemas.js';
import {
  createLedgerEntry,
  getBalance,
  getLandlordBalance,
  getLedgerEntry,
  listLandlordLedgerEntries,
  listLedgerEntries,
} from './ledger.service.js';

export const ledgerRoutes = [
  {
    method: 'get',
    path: '/balance',
    operationId: 'getBalance',
    summary: 'Get the balance and the unpaid items that make it up',
    access: 'tenant',
    response: { status: 200, schema: balanceSchema },
    handle: (dependencies, { caller }) => getBalance(dependencies, caller),
  },
  {
    method: 'get',
    path: '/ledger',
    operationId: 'listLedgerEntries',
    summary: 'List the statement, newest first',
    access: 'tenant',
    query: ledgerQuerySchema,
    response: { status: 200, schema: ledgerPageSchema },
    handle: (dependencies, { caller, query }) =>
      listLedgerEntries(dependencies, { ...query, leaseId: caller.leaseId, userId: caller.userId }),
  },
  {
    method: 'post',
    path: '/admin/leases/:id/ledger-entries',
    operationId: 'adminCreateLedgerEntry',
    summary: 'Post a charge or an adjustment',
    access: 'admin',
    params: idParamsSchema,
    body: newLedgerEntrySchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: ledgerEntrySchema },
    handle: (dependencies, { caller, params, body }) =>
      createLedgerEntry(dependencies, { ...body, ...caller, leaseId: params.id }),
  },
  {
    method: 'get',
    path: '/admin/leases/:id/ledger-entries',
    operationId: 'adminListLedgerEntries',
    summary: "List a lease's ledger entries, newest first",
    access: 'admin',
    params: idParamsSchema,
    query: ledgerQuerySchema,
    response: { status: 200, schema: ledgerPageSchema },
    handle: (dependencies, { caller, params, query }) =>
      listLandlordLedgerEntries(dependencies, { ...query, ...caller, leaseId: params.id }),
  },
  {
    method: 'get',
    path: '/admin/ledger-entries/:id',
    operationId: 'adminGetLedgerEntry',
    summary: 'Get a ledger entry',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: ledgerEntrySchema },
    handle: (dependencies, { caller, params }) =>
      getLedgerEntry(dependencies, { landlordId: caller.landlordId, entryId: params.id }),
  },
  {
    method: 'get',
    path: '/admin/leases/:id/balance',
    operationId: 'adminGetBalance',
    summary: "Get a lease's balance and unpaid items",
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: balanceSchema },
    handle: (dependencies, { caller, params }) =>
      getLandlordBalance(dependencies, { landlordId: caller.landlordId, leaseId: params.id }),
  },
];
