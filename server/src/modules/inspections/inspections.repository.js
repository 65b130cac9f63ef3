import { pick } from 'es-toolkit';
import { executeStatement, queryColumn, queryRow, sql } from '../../db/queries.js';

const STORED_ROOM_FIELDS = ['room', 'condition', 'notes', 'photoKeys'];

/** A room from `getInspection` also has `photos`, whose signed URLs must not be stored. */
function serializeRooms(rooms) {
  return JSON.stringify(rooms.map((room) => pick(room, STORED_ROOM_FIELDS)));
}

export function insertInspection(db, inspection) {
  return queryRow(
    db,
    sql`
      INSERT INTO inspections (
        landlord_id, lease_id, kind, date, rooms, meter_readings, keys, created_at
      )
      VALUES (
        ${inspection.landlordId}, ${inspection.leaseId}, ${inspection.kind}, ${inspection.date},
        ${serializeRooms(inspection.rooms)}, ${JSON.stringify(inspection.meterReadings)},
        ${JSON.stringify(inspection.keys)}, ${inspection.createdAt}
      )
      RETURNING id`,
  );
}

export function saveInspection(db, inspection) {
  return executeStatement(
    db,
    sql`
      UPDATE inspections
      SET kind = ${inspection.kind}, date = ${inspection.date},
        rooms = ${serializeRooms(inspection.rooms)},
        meter_readings = ${JSON.stringify(inspection.meterReadings)},
        keys = ${JSON.stringify(inspection.keys)}, document_id = ${inspection.documentId}
      WHERE id = ${inspection.id}`,
  );
}

export function deleteInspectionRow(db, { inspectionId }) {
  return executeStatement(db, sql`DELETE FROM inspections WHERE id = ${inspectionId}`);
}

export function insertInspectionPhotos(db, { inspectionId, fileKeys }) {
  return executeStatement(
    db,
    sql`
      INSERT INTO inspection_photos (inspection_id, file_key)
      SELECT ${inspectionId}, unnest(${fileKeys}::uuid[])`,
  );
}

/** Returns the file keys of the deleted rows. */
export function deleteInspectionPhotos(db, { inspectionId }) {
  return queryColumn(
    db,
    sql`DELETE FROM inspection_photos WHERE inspection_id = ${inspectionId} RETURNING file_key`,
  );
}
