-- The lease's terms at removed_at, which a removed tenant reads in place of the current ones.
ALTER TABLE lease_tenants
  ADD COLUMN final_residence_id uuid REFERENCES residences,
  ADD COLUMN final_unit_label text,
  ADD COLUMN final_end_date date;

UPDATE lease_tenants
SET final_residence_id = residence_id, final_unit_label = unit_label, final_end_date = end_date
FROM leases
WHERE leases.id = lease_id AND removed_at IS NOT NULL;

CREATE OR REPLACE VIEW lease_access AS
SELECT
  lease_tenants.user_id,
  lease_tenants.lease_id,
  leases.landlord_id,
  coalesce(lease_tenants.final_residence_id, leases.residence_id) AS residence_id,
  leases.start_date,
  leases.sequence_number,
  CASE WHEN lease_tenants.removed_at IS NULL THEN leases.status ELSE 'ended' END AS status,
  coalesce(lease_tenants.removed_at, 'infinity') AS visible_until,
  coalesce(lease_tenants.final_unit_label, leases.unit_label) AS unit_label,
  CASE
    WHEN lease_tenants.final_residence_id IS NULL THEN leases.end_date
    ELSE lease_tenants.final_end_date
  END AS end_date
FROM lease_tenants
-- Every tenancy has a lease. LEFT lets the planner drop the join when no column of it is read.
LEFT JOIN leases ON leases.id = lease_tenants.lease_id;

-- Whoever reads a payment reads its current receipt, even one issued after their removal.
CREATE OR REPLACE VIEW receipt_file_access AS
SELECT receipts.file_key, lease_access.user_id
FROM receipts
JOIN payments ON payments.id = receipts.payment_id
JOIN lease_access ON lease_access.lease_id = payments.lease_id
WHERE payments.created_at < lease_access.visible_until;

-- The documents that a user can read. A removed tenant reads no file or refusal that arrived after
-- their removal, and takes no part in an open request to the lease's tenants.
CREATE OR REPLACE VIEW document_access AS
SELECT id AS document_id, personal_user_id AS user_id, status, 'infinity'::timestamptz AS visible_until
FROM documents
WHERE personal_user_id IS NOT NULL
UNION ALL
SELECT documents.id, lease_access.user_id, documents.status, lease_access.visible_until
FROM documents
JOIN lease_access USING (lease_id)
WHERE documents.personal_user_id IS NULL
  AND greatest(documents.published_at, documents.submitted_at, documents.rejected_at)
    < lease_access.visible_until
  AND (lease_access.visible_until = 'infinity' OR documents.status NOT IN ('requested', 'submitted'));

CREATE OR REPLACE VIEW document_file_access AS
SELECT documents.file_key, document_access.user_id
FROM documents
JOIN document_access ON document_access.document_id = documents.id
UNION ALL
SELECT documents.signed_file_key, document_access.user_id
FROM documents
JOIN document_access ON document_access.document_id = documents.id
WHERE documents.signed_at < document_access.visible_until;

-- NULL until the first edit. A tenant who was removed before edited_at no longer reads the record.
ALTER TABLE announcements ADD COLUMN edited_at timestamptz;
ALTER TABLE events ADD COLUMN edited_at timestamptz;

-- A view expands events.* at its creation, so it is created again to include edited_at.
DROP VIEW event_listings;

-- An event with no end lasts until midnight in the landlord's time zone.
CREATE VIEW event_listings AS
SELECT
  events.*,
  coalesce(
    events.end_at,
    ((events.start_at AT TIME ZONE landlords.time_zone)::date + 1)::timestamp
      AT TIME ZONE landlords.time_zone
  ) AS listed_until
FROM events
JOIN landlords ON landlords.id = events.landlord_id;
