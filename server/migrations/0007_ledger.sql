CREATE TABLE ledger_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  lease_id uuid NOT NULL REFERENCES leases,
  date date NOT NULL,
  label text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('charge', 'payment', 'adjustment')),
  category text CHECK (category IN ('rent', 'service_charges', 'deposit', 'other')),
  -- A debit is positive and a credit is negative.
  amount_cents integer NOT NULL CHECK (amount_cents <> 0),
  created_at timestamptz NOT NULL,
  CHECK (kind <> 'charge' OR (amount_cents > 0 AND category IS NOT NULL)),
  CHECK (kind <> 'payment' OR (amount_cents < 0 AND category IS NULL))
);
CREATE INDEX ON ledger_entries (lease_id, date, sequence_number) INCLUDE (amount_cents, created_at);

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP;
END;
$$;

CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE ON ledger_entries
FOR EACH ROW EXECUTE FUNCTION reject_ledger_change();

-- The part of a credit that settles a debit. A payment's reversal sets released_at.
CREATE TABLE ledger_allocations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  debit_entry_id uuid NOT NULL REFERENCES ledger_entries,
  credit_entry_id uuid NOT NULL REFERENCES ledger_entries,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  created_at timestamptz NOT NULL,
  released_at timestamptz
);
CREATE INDEX ON ledger_allocations (debit_entry_id);
CREATE INDEX ON ledger_allocations (credit_entry_id);

-- The functions below return tables, so that the planner inlines them in a LATERAL join.
-- visible_until is lease_access.visible_until: the result describes the ledger at that time.

CREATE FUNCTION list_ledger_entries(target_lease_id uuid, visible_until timestamptz DEFAULT 'infinity')
RETURNS SETOF ledger_entries LANGUAGE sql STABLE AS $$
  SELECT * FROM ledger_entries WHERE lease_id = target_lease_id AND created_at < visible_until
$$;

CREATE FUNCTION get_balance(target_lease_id uuid, visible_until timestamptz DEFAULT 'infinity')
RETURNS TABLE (balance_cents bigint) LANGUAGE sql STABLE AS $$
  SELECT coalesce(sum(amount_cents), 0) FROM list_ledger_entries(target_lease_id, visible_until)
$$;

-- Each charge and positive adjustment, with the part that no credit has settled.
CREATE FUNCTION list_debits(target_lease_id uuid, visible_until timestamptz DEFAULT 'infinity')
RETURNS TABLE (
  id uuid, sequence_number bigint, date date, label text, kind text, category text,
  amount_cents integer, remaining_cents bigint
) LANGUAGE sql STABLE AS $$
  SELECT id, sequence_number, date, label, kind, category, amount_cents, amount_cents - settled_cents
  FROM list_ledger_entries(target_lease_id, visible_until) AS debit
  CROSS JOIN LATERAL (
    SELECT coalesce(sum(amount_cents), 0) AS settled_cents FROM ledger_allocations
    WHERE debit_entry_id = debit.id AND created_at < visible_until
      AND (released_at IS NULL OR released_at >= visible_until)
  ) AS settlement
  WHERE amount_cents > 0
$$;

-- The first rent_due_day on or after both today and start_date. There is no row when the lease
-- has ended, or ends before that date.
CREATE FUNCTION get_next_due_date(lease leases, today date)
RETURNS TABLE (due_date date) LANGUAGE sql STABLE AS $$
  SELECT due_date
  FROM (
    -- Subtracting rent_due_day days gives a date in the month of the previous due date.
    SELECT (
      date_trunc('month', (greatest(today, lease.start_date) - lease.rent_due_day)::timestamp)
      + make_interval(months => 1, days => lease.rent_due_day - 1)
    )::date AS due_date
    -- OFFSET 0 stops the planner from copying the expression to each use of due_date.
    OFFSET 0
  ) AS candidate
  WHERE lease.status = 'active' AND due_date <= coalesce(lease.end_date, 'infinity')
$$;

-- The charges of the latest due date before due_date. A deposit does not recur, so it is left out.
CREATE FUNCTION get_previous_due_cents(target_lease_id uuid, due_date date)
RETURNS bigint LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
  -- PL/pgSQL caches this plan and keeps it out of the caller's, which seldom needs it.
  RETURN (
    SELECT sum(amount_cents) FROM ledger_entries
    WHERE lease_id = target_lease_id AND kind = 'charge' AND category <> 'deposit'
      AND date < due_date AND date_part('day', date) = date_part('day', due_date)
    GROUP BY date
    ORDER BY date DESC
    LIMIT 1
  );
END;
$$;

-- The next due date with its amount: the charges posted for that date, else an estimate.
CREATE FUNCTION get_next_due(lease leases, today date)
RETURNS TABLE (due_date date, amount_cents bigint, is_posted boolean) LANGUAGE sql STABLE AS $$
  SELECT
    due_date,
    coalesce(
      posted_cents,
      lease.rent_cents + coalesce(lease.service_charges_cents, 0),
      get_previous_due_cents(lease.id, due_date)
    ),
    posted_cents IS NOT NULL
  FROM get_next_due_date(lease, today)
  CROSS JOIN LATERAL (
    SELECT sum(amount_cents) AS posted_cents FROM ledger_entries
    WHERE lease_id = lease.id AND date = due_date AND kind = 'charge'
  ) AS posted_charges
$$;
