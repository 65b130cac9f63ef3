import { executeStatement, queryRows, sql } from '../../db/queries.js';

export function insertActivity(db, activity) {
  return executeStatement(
    db,
    sql`
      INSERT INTO activities (landlord_id, type, subject_id, lease_id, user_id, details, created_at)
      VALUES (
        ${activity.landlordId}, ${activity.type}, ${activity.subjectId}, ${activity.leaseId},
        ${activity.userId}, ${activity.details}, ${activity.createdAt}
      )`,
  );
}

export function selectActivities(db, { landlordId, cursor, limit }) {
  return queryRows(
    db,
    sql`
      SELECT id, type, subject_id, lease_id, user_id, details, created_at, sequence_number AS cursor
      FROM activities
      WHERE landlord_id = ${landlordId} AND sequence_number > ${cursor}
      ORDER BY sequence_number
      LIMIT ${limit}`,
  );
}
