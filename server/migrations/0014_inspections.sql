CREATE TABLE inspections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL REFERENCES landlords,
  lease_id uuid NOT NULL REFERENCES leases,
  kind text NOT NULL CHECK (kind IN ('move_in', 'move_out')),
  date date NOT NULL,
  rooms jsonb NOT NULL,
  meter_readings jsonb NOT NULL,
  keys jsonb NOT NULL,
  -- NULL for a draft. The document holds the report, the status and the signatures.
  document_id uuid UNIQUE REFERENCES documents ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON inspections (landlord_id, sequence_number);
CREATE INDEX ON inspections (lease_id);

-- The photoKeys of inspections.rooms, as foreign keys.
CREATE TABLE inspection_photos (
  inspection_id uuid NOT NULL REFERENCES inspections ON DELETE CASCADE,
  file_key uuid NOT NULL REFERENCES files,
  PRIMARY KEY (inspection_id, file_key)
);
CREATE INDEX ON inspection_photos (file_key);

CREATE VIEW inspection_file_access AS
SELECT inspection_photos.file_key, document_access.user_id
FROM inspection_photos
JOIN inspections ON inspections.id = inspection_photos.inspection_id
JOIN document_access USING (document_id);

-- The documents that a user has to sign or to send.
CREATE VIEW pending_documents AS
SELECT
  pending.user_id,
  pending.document_id,
  documents.lease_id,
  documents.personal_user_id IS NOT NULL AS is_personal,
  documents.application_id,
  CASE WHEN inspections.id IS NOT NULL THEN
    json_build_object('id', inspections.id, 'kind', inspections.kind)
  END AS inspection,
  documents.type,
  documents.title,
  documents.status,
  documents.published_at,
  documents.rejected_at,
  coalesce(documents.rejection_note, documents.requested_note) AS requested_note,
  documents.sequence_number
FROM (
  SELECT user_id, document_id FROM awaited_signers
  UNION ALL
  SELECT user_id, document_id FROM document_access WHERE status = 'requested'
) AS pending
JOIN documents ON documents.id = pending.document_id
LEFT JOIN inspections ON inspections.document_id = documents.id
LEFT JOIN applications ON applications.id = documents.application_id
WHERE applications.status IS DISTINCT FROM 'declined';

-- Every use of a file, so that replacing or deleting one record keeps the files of the others.
CREATE VIEW file_references AS
SELECT file_key FROM documents
UNION ALL SELECT signed_file_key FROM documents
UNION ALL SELECT image_key FROM signatures
UNION ALL SELECT file_key FROM inspection_photos
UNION ALL SELECT logo_file_key FROM landlords
UNION ALL SELECT file_key FROM receipts
UNION ALL SELECT file_key FROM incident_photos
UNION ALL SELECT file_key FROM message_attachments;
