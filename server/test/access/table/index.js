import { accountRows } from './accounts.js';
import { applicationRows } from './applications.js';
import { dataExportRows } from './dataExport.js';
import { deletionRows } from './deletion.js';
import { documentRows } from './documents.js';
import { fileRows } from './files.js';
import { inspectionRows } from './inspections.js';
import { leaseRows } from './leases.js';
import { moneyRows } from './money.js';
import { residenceRows } from './residences.js';
import { threadRows } from './threads.js';

/**
 * Each row is `[operationId, policy, buildInput?, options?]`.
 *
 * `buildInput(fixture, user)` returns a valid `{ params, query, headers, body, file }` that names
 * records of the fixture's tenant. It runs once per caller, and `user` is that caller's own account
 * or tenant. An operation has one row for each kind of record that it can name.
 *
 * `options.title` tells such rows apart. `options.createTarget(fixture)` runs once and supplies
 * `fixture.target`, a record that the operation may use up. `options.endsSessions` gives the row a
 * fixture of its own.
 */
const rows = [
  ...accountRows,
  ...applicationRows,
  ...dataExportRows,
  ...deletionRows,
  ...documentRows,
  ...fileRows,
  ...inspectionRows,
  ...leaseRows,
  ...moneyRows,
  ...residenceRows,
  ...threadRows,
];

export const accessTable = rows.map(
  ([operationId, policy, buildInput = () => ({}), options = {}]) => ({
    ...options,
    operationId,
    policy,
    buildInput,
    title: options.title ? `${operationId} with ${options.title}` : operationId,
  }),
);
