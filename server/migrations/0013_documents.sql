CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL REFERENCES landlords,
  owner_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The owner of a personal document, which is deleted with their account. NULL for a document
  -- that the tenants of a lease share, which outlives its owner.
  personal_user_id uuid REFERENCES users ON DELETE CASCADE,
  lease_id uuid REFERENCES leases,
  application_id uuid REFERENCES applications ON DELETE CASCADE,
  type text NOT NULL
    CHECK (type IN ('lease', 'amendment', 'certificate', 'identity', 'inspection', 'other')),
  title text NOT NULL,
  status text NOT NULL
    CHECK (status IN ('available', 'to_sign', 'signed', 'requested', 'submitted', 'rejected')),
  file_key uuid REFERENCES files,
  signed_file_key uuid UNIQUE REFERENCES files,
  requested_note text,
  rejection_note text,
  -- The last day on which a certificate is valid.
  expiry_date date CHECK (expiry_date IS NULL OR type = 'certificate'),
  -- The expiry_date for which a renewal was requested. It outlives a deleted request.
  renewal_expiry_date date,
  -- The certificate that this document renews.
  renewed_document_id uuid UNIQUE REFERENCES documents ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  -- When the landlord created the document or last replaced its file.
  published_at timestamptz NOT NULL,
  submitted_at timestamptz,
  rejected_at timestamptz,
  signed_at timestamptz,
  updated_at timestamptz NOT NULL,
  CHECK (personal_user_id = owner_user_id),
  CHECK (personal_user_id IS NOT NULL OR (lease_id IS NOT NULL AND application_id IS NULL)),
  CHECK (file_key IS NOT NULL OR status = 'requested'),
  CHECK ((signed_file_key IS NOT NULL) = (status = 'signed'))
);
CREATE INDEX ON documents (landlord_id, sequence_number);
CREATE INDEX ON documents (owner_user_id);
CREATE INDEX ON documents (personal_user_id);
CREATE INDEX ON documents (lease_id);
CREATE INDEX ON documents (application_id);
CREATE INDEX ON documents (file_key);
CREATE INDEX ON documents (expiry_date) WHERE expiry_date IS DISTINCT FROM renewal_expiry_date;

-- A row is deleted when its user signs or is no longer awaited.
CREATE TABLE awaited_signers (
  document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, document_id)
);
CREATE INDEX ON awaited_signers (document_id);

CREATE TABLE signatures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The signer's name and address at signed_at, which later profile changes do not affect.
  full_name text NOT NULL,
  -- NULL for a deleted signer of a document that already had its signed copy.
  email email_address,
  image_key uuid NOT NULL REFERENCES files,
  doc_hash text NOT NULL,
  remarks text,
  signed_at timestamptz NOT NULL,
  UNIQUE (document_id, user_id)
);
CREATE INDEX ON signatures (user_id);
CREATE INDEX ON signatures (image_key);

-- The documents that a user can read. A removed tenant reads no file that arrived after their
-- removal, and takes no part in an open request to the lease's tenants.
CREATE VIEW document_access AS
SELECT id AS document_id, personal_user_id AS user_id, status
FROM documents
WHERE personal_user_id IS NOT NULL
UNION ALL
SELECT documents.id, lease_access.user_id, documents.status
FROM documents
JOIN lease_access USING (lease_id)
WHERE documents.personal_user_id IS NULL
  AND greatest(documents.published_at, documents.submitted_at) < lease_access.visible_until
  AND (lease_access.visible_until = 'infinity' OR documents.status NOT IN ('requested', 'submitted'));

CREATE VIEW document_file_access AS
SELECT documents.file_key, document_access.user_id
FROM documents
JOIN document_access ON document_access.document_id = documents.id
UNION ALL
SELECT documents.signed_file_key, document_access.user_id
FROM documents
JOIN document_access ON document_access.document_id = documents.id;
