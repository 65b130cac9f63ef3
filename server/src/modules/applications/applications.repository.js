import { executeStatement, filterBy, queryRow, queryRows, sql } from '../../db/queries.js';
import { paginateNewestFirst } from '../../http/pagination.js';

const APPLICATION_COLUMNS = sql`
  id, landlord_id, user_id, listing_title, status, created_at,
  ARRAY(
    SELECT json_build_object(
      'documentId', id, 'label', title, 'type', type, 'status', status,
      'requestedNote', coalesce(rejection_note, requested_note),
      'submittedAt', submitted_at, 'rejectedAt', rejected_at
    )
    FROM documents WHERE application_id = applications.id ORDER BY sequence_number
  ) AS required_pieces,
  (
    SELECT count(*) FROM documents WHERE application_id = applications.id AND status = 'requested'
  ) AS missing_piece_count,
  ARRAY(
    SELECT json_build_object('status', status, 'changedAt', changed_at)
    FROM application_status_changes WHERE application_id = applications.id ORDER BY sequence_number
  ) AS status_changes`;

export function findApplication(db, { landlordId, applicationId }) {
  return queryRow(
    db,
    sql`
      SELECT ${APPLICATION_COLUMNS} FROM applications
      WHERE id = ${applicationId} AND landlord_id = ${landlordId}`,
  );
}

export function findNewestApplication(db, { userId }) {
  return queryRow(
    db,
    sql`
      SELECT ${APPLICATION_COLUMNS} FROM applications
      WHERE user_id = ${userId} ORDER BY sequence_number DESC LIMIT 1`,
  );
}

export function selectApplications(db, { landlordId, userId, status, ...page }) {
  return queryRows(
    db,
    sql`
      SELECT ${APPLICATION_COLUMNS}, sequence_number AS cursor FROM applications
      WHERE landlord_id = ${landlordId}
        ${filterBy(sql`user_id`, userId)} ${filterBy(sql`status`, status)}
      ${paginateNewestFirst(sql`sequence_number`, page)}`,
  );
}

export function lockApplicationRow(transaction, { landlordId, applicationId }) {
  return executeStatement(
    transaction,
    sql`
      SELECT 1 FROM applications WHERE id = ${applicationId} AND landlord_id = ${landlordId}
      FOR NO KEY UPDATE`,
  );
}

export function insertApplication(db, { landlordId, userId, listingTitle, createdAt }) {
  return queryRow(
    db,
    sql`
      INSERT INTO applications (landlord_id, user_id, listing_title, created_at)
      VALUES (${landlordId}, ${userId}, ${listingTitle}, ${createdAt})
      RETURNING id, landlord_id, user_id, listing_title`,
  );
}

export function saveListingTitle(db, { applicationId, listingTitle }) {
  return executeStatement(
    db,
    sql`UPDATE applications SET listing_title = ${listingTitle} WHERE id = ${applicationId}`,
  );
}

/** Sets the status and adds it to the timeline. */
export function saveApplicationStatus(db, { applicationId, status, changedAt }) {
  return executeStatement(
    db,
    sql`
      WITH updated_application AS (
        UPDATE applications SET status = ${status} WHERE id = ${applicationId} RETURNING id, status
      )
      INSERT INTO application_status_changes (application_id, status, changed_at)
      SELECT id, status, ${changedAt} FROM updated_application`,
  );
}

export function deleteApplicationRow(db, { applicationId }) {
  return executeStatement(db, sql`DELETE FROM applications WHERE id = ${applicationId}`);
}
