CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  landlord_id uuid NOT NULL REFERENCES landlords,
  lease_id uuid NOT NULL REFERENCES leases,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  date date NOT NULL,
  method text NOT NULL CHECK (method IN ('card', 'transfer', 'cash', 'cheque')),
  source text NOT NULL CHECK (source IN ('online', 'landlord')),
  status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
  is_submitted boolean NOT NULL,
  failure_reason text CHECK (failure_reason IN ('declined', 'cancelled', 'expired', 'timed_out')),
  provider_ref text,
  checkout_url text,
  checkout_expires_at timestamptz,
  reversal_reason text,
  reversed_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (source = 'online' OR status = 'succeeded'),
  CHECK ((source = 'online') = (checkout_expires_at IS NOT NULL)),
  CHECK ((status = 'failed') = (failure_reason IS NOT NULL)),
  CHECK ((reversed_at IS NULL) = (reversal_reason IS NULL)),
  CHECK (reversed_at IS NULL OR status = 'succeeded')
);
CREATE UNIQUE INDEX payments_one_pending_per_lease ON payments (lease_id) WHERE status = 'pending';
CREATE INDEX ON payments (lease_id, date, sequence_number);
CREATE INDEX ON payments (landlord_id, date, sequence_number);
CREATE INDEX ON payments (user_id);

-- The provider events already reported to the activity feed, so that a redelivery adds nothing.
CREATE TABLE payment_alerts (
  payment_id uuid NOT NULL REFERENCES payments,
  type text NOT NULL,
  provider_ref text NOT NULL,
  PRIMARY KEY (payment_id, type, provider_ref)
);

-- A payment has one entry of kind 'payment', and one of kind 'adjustment' once it is reversed.
ALTER TABLE ledger_entries
  ADD COLUMN payment_id uuid REFERENCES payments,
  ADD UNIQUE (payment_id, kind),
  ADD CHECK (kind = 'adjustment' OR (kind = 'payment') = (payment_id IS NOT NULL));
