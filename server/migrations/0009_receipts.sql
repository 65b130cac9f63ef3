-- Unlike a sequence, a counter row leaves no gap when a transaction rolls back.
CREATE TABLE receipt_counters (
  landlord_id uuid NOT NULL REFERENCES landlords,
  year integer NOT NULL,
  receipt_count integer NOT NULL,
  PRIMARY KEY (landlord_id, year)
);

-- The current receipt of a payment. Deleting its files row withdraws it.
CREATE TABLE receipts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  landlord_id uuid NOT NULL REFERENCES landlords,
  payment_id uuid NOT NULL UNIQUE REFERENCES payments,
  file_key uuid NOT NULL UNIQUE REFERENCES files ON DELETE CASCADE,
  number text NOT NULL,
  period_label text NOT NULL,
  -- The snapshot that the PDF is rendered from. The file store holds nothing for file_key.
  content jsonb NOT NULL,
  logo_file_key uuid GENERATED ALWAYS AS ((content -> 'landlord' ->> 'logoFileKey')::uuid) STORED,
  issued_at timestamptz NOT NULL,
  UNIQUE (landlord_id, number)
);

CREATE INDEX ON receipts (logo_file_key);

CREATE VIEW receipt_file_access AS
SELECT receipts.file_key, lease_access.user_id
FROM receipts
JOIN payments ON payments.id = receipts.payment_id
JOIN lease_access ON lease_access.lease_id = payments.lease_id
WHERE receipts.issued_at < lease_access.visible_until;
