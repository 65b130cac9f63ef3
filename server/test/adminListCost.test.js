import { beforeAll, expect, it } from 'vitest';
import { executeStatement, queryColumn, sql } from '../src/db/queries.js';
import { runInTransaction } from '../src/db/transaction.js';
import { listApplications } from '../src/modules/applications/applications.service.js';
import { listDeletionRequests } from '../src/modules/deletion/deletion.service.js';
import { listDocuments } from '../src/modules/documents/documents.service.js';
import { listIncidents } from '../src/modules/incidents/incidents.service.js';
import { listConversations } from '../src/modules/messages/messages.service.js';
import { createLandlord, createLease } from './support/accounts.js';
import { server } from './support/testServer.js';

const USER_COUNT = 3000;
const PAGE_SIZE = 5;
const MAX_READ_ROW_COUNT = 300;

let landlordId;

/** Gives each user one record of each kind. Only the oldest page of each kind is still pending. */
function insertRecords(db, { leaseId }) {
  return executeStatement(
    db,
    sql`
      WITH new_users AS (
        INSERT INTO users (landlord_id, email, full_name, created_at)
        SELECT ${landlordId}, number || '@example.com', 'Camille Martin', now()
        FROM generate_series(1, ${USER_COUNT}) AS number
        RETURNING id, landlord_id, sequence_number <= ${PAGE_SIZE} AS is_pending
      ),
      new_messages AS (
        INSERT INTO messages (landlord_id, direct_user_id, sender_role, text, created_at)
        SELECT landlord_id, id, 'landlord', 'Hello', now() FROM new_users
      ),
      new_incidents AS (
        INSERT INTO incidents (
          landlord_id, lease_id, category, room, text, created_at, status, resolved_at
        )
        SELECT landlord_id, ${leaseId}, 'other', 'kitchen', 'Leak', now(),
          CASE WHEN is_pending THEN 'received' ELSE 'resolved' END,
          CASE WHEN NOT is_pending THEN now() END
        FROM new_users
      ),
      new_applications AS (
        INSERT INTO applications (landlord_id, user_id, listing_title, created_at, status)
        SELECT landlord_id, id, 'Studio', now(),
          CASE WHEN is_pending THEN 'submitted' ELSE 'accepted' END
        FROM new_users
      ),
      new_deletion_requests AS (
        INSERT INTO deletion_requests (landlord_id, created_at, due_at, completed_at)
        SELECT landlord_id, now(), now(), CASE WHEN NOT is_pending THEN now() END FROM new_users
      ),
      new_file AS (
        INSERT INTO files (landlord_id, name, content_type, created_at)
        VALUES (${landlordId}, 'document.pdf', 'application/pdf', now())
        RETURNING key
      )
      INSERT INTO documents (
        landlord_id, owner_user_id, personal_user_id, type, title, file_key, created_at,
        published_at, updated_at, status
      )
      SELECT landlord_id, id, id, 'other', 'Payslip', key, now(), now(), now(),
        CASE WHEN is_pending THEN 'submitted' ELSE 'available' END
      FROM new_users, new_file`,
  );
}

async function getReadRowCount(transaction) {
  const [rowCount] = await queryColumn(
    transaction,
    sql`SELECT sum(seq_tup_read + idx_tup_fetch)::bigint FROM pg_stat_xact_user_tables`,
  );
  return rowCount;
}

function measurePage(listPage, filters) {
  return runInTransaction(server.dependencies.db, async (transaction) => {
    const initialRowCount = await getReadRowCount(transaction);
    const { items } = await listPage(
      { ...server.dependencies, db: transaction },
      { ...filters, landlordId, caller: { landlordId }, limit: PAGE_SIZE },
    );
    return { items, readRowCount: (await getReadRowCount(transaction)) - initialRowCount };
  });
}

beforeAll(async () => {
  const landlord = await createLandlord();
  landlordId = landlord.id;
  const lease = await createLease(landlord);
  await insertRecords(server.dependencies.db, { leaseId: lease.id });
  await server.dependencies.db.query('ANALYZE');
});

it.each([
  ['conversations', listConversations, {}],
  ['open incidents', listIncidents, { status: 'open' }],
  ['received incidents', listIncidents, { status: 'received' }],
  ['submitted documents', listDocuments, { status: 'submitted' }],
  ['submitted applications', listApplications, { status: 'submitted' }],
  ['requested deletions', listDeletionRequests, { status: 'requested' }],
])("lists a page of %s without reading the landlord's others", async (_name, listPage, filters) => {
  const { items, readRowCount } = await measurePage(listPage, filters);

  expect(items).toHaveLength(PAGE_SIZE);
  expect(readRowCount).toBeLessThan(MAX_READ_ROW_COUNT);
});
