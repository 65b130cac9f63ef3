-- A lease's rows arrive over years, so each is on a different page of its table. These indexes
-- start with lease_id and include every column that a tenant's lists read, so a list takes a few
-- adjacent index pages and no table page.

-- The narrower index on the same key stays, because a balance reads half as many pages of it.
CREATE INDEX ledger_entries_by_lease ON ledger_entries (lease_id, date, sequence_number)
INCLUDE (amount_cents, created_at, id, payment_id, kind, category, label);

DROP INDEX payments_lease_id_date_sequence_number_idx;
CREATE INDEX payments_by_lease ON payments (lease_id, date, sequence_number)
INCLUDE (
  id, landlord_id, user_id, amount_cents, method, source, status, is_submitted, failure_reason,
  provider_ref, checkout_expires_at, reversal_reason, reversed_at, created_at
);
ALTER TABLE payments
  ADD CONSTRAINT payments_by_lease_and_id UNIQUE (lease_id, id) INCLUDE (method, reversed_at);

-- ALTER COLUMN ... USING fills a new column in one table rewrite, which is several times faster
-- than an UPDATE and leaves no dead rows. It accepts a function, but no subquery.
CREATE FUNCTION pg_temp.get_entry_lease_id(entry_id uuid) RETURNS uuid LANGUAGE sql STABLE
AS 'SELECT lease_id FROM ledger_entries WHERE id = entry_id';

CREATE FUNCTION pg_temp.get_payment_lease_id(payment_id uuid) RETURNS uuid LANGUAGE sql STABLE
AS 'SELECT lease_id FROM payments WHERE id = payment_id';

CREATE FUNCTION pg_temp.summarize_periods(content jsonb) RETURNS json LANGUAGE sql STABLE AS $$
  SELECT coalesce(json_agg(to_json(period)), '[]')
  FROM jsonb_to_recordset(content -> 'periods')
    AS period (month text, "isPaidInFull" boolean, "remainingCents" bigint)
$$;

DROP INDEX ledger_allocations_debit_entry_id_idx, ledger_allocations_credit_entry_id_idx;
ALTER TABLE ledger_allocations ADD COLUMN lease_id uuid;
ALTER TABLE ledger_allocations
  ALTER COLUMN lease_id TYPE uuid USING pg_temp.get_entry_lease_id(debit_entry_id),
  ALTER COLUMN lease_id SET NOT NULL,
  ADD FOREIGN KEY (lease_id) REFERENCES leases;
CREATE INDEX ledger_allocations_by_debit ON ledger_allocations (lease_id, debit_entry_id)
INCLUDE (amount_cents, created_at, released_at);
CREATE INDEX ledger_allocations_by_credit ON ledger_allocations (lease_id, credit_entry_id)
INCLUDE (amount_cents, released_at);

CREATE OR REPLACE FUNCTION list_debits(
  target_lease_id uuid, visible_until timestamptz DEFAULT 'infinity'
)
RETURNS TABLE (
  id uuid, sequence_number bigint, date date, label text, kind text, category text,
  amount_cents integer, remaining_cents bigint
) LANGUAGE sql STABLE AS $$
  SELECT id, sequence_number, date, label, kind, category, amount_cents, amount_cents - settled_cents
  FROM list_ledger_entries(target_lease_id, visible_until) AS debit
  CROSS JOIN LATERAL (
    SELECT coalesce(sum(amount_cents), 0) AS settled_cents FROM ledger_allocations
    WHERE lease_id = target_lease_id AND debit_entry_id = debit.id AND created_at < visible_until
      AND (released_at IS NULL OR released_at >= visible_until)
  ) AS settlement
  WHERE amount_cents > 0
$$;

ALTER TABLE receipts
  ADD COLUMN lease_id uuid,
  -- [{ month, isPaidInFull, remainingCents }]: what the API returns of content -> 'periods'.
  ADD COLUMN periods json;
ALTER TABLE receipts
  ALTER COLUMN lease_id TYPE uuid USING pg_temp.get_payment_lease_id(payment_id),
  ALTER COLUMN periods TYPE json USING pg_temp.summarize_periods(content),
  ALTER COLUMN lease_id SET NOT NULL,
  ALTER COLUMN periods SET NOT NULL,
  ADD FOREIGN KEY (lease_id, payment_id) REFERENCES payments (lease_id, id),
  DROP CONSTRAINT receipts_payment_id_fkey;
-- An index row holds about 2,700 bytes, and a payment can settle any number of periods.
CREATE INDEX short_receipts_by_lease ON receipts (lease_id, payment_id)
INCLUDE (id, file_key, issued_at, number, period_label, periods)
WHERE json_array_length(periods) <= 12;

-- An index-only scan reads the table for each row written since the last vacuum. By default, that
-- is up to a fifth of the table: several months of every lease.
ALTER TABLE ledger_entries SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE ledger_allocations SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE payments SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ALTER TABLE receipts SET (autovacuum_vacuum_insert_scale_factor = 0.01);
ANALYZE ledger_allocations, receipts;
