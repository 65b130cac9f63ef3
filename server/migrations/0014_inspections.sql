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

-- What a tenant adds to a move-in inspection. Co-tenants keep the text of a deleted account.
CREATE TABLE addenda (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  inspection_id uuid NOT NULL REFERENCES inspections ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  text text NOT NULL,
  -- The date of created_at in the landlord's time zone.
  date date NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON addenda (inspection_id, sequence_number);
CREATE INDEX ON addenda (user_id);

CREATE TABLE addendum_photos (
  addendum_id uuid NOT NULL REFERENCES addenda ON DELETE CASCADE,
  position integer NOT NULL,
  file_key uuid NOT NULL REFERENCES files,
  -- A photo is deleted with the account that uploaded it.
  uploader_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (addendum_id, position)
);
CREATE INDEX ON addendum_photos (file_key);
CREATE INDEX ON addendum_photos (uploader_user_id);

-- The addenda that a user can read. A removed tenant reads those from before their removal.
CREATE VIEW addendum_access AS
SELECT addenda.id AS addendum_id, document_access.user_id
FROM addenda
JOIN inspections ON inspections.id = addenda.inspection_id
JOIN document_access USING (document_id)
JOIN lease_access
  ON lease_access.lease_id = inspections.lease_id AND lease_access.user_id = document_access.user_id
WHERE addenda.created_at < lease_access.visible_until;

CREATE VIEW addendum_file_access AS
SELECT file_key, user_id FROM addendum_photos JOIN addendum_access USING (addendum_id);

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
