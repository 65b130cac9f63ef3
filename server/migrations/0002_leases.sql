CREATE TABLE residences (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL REFERENCES landlords,
  name text NOT NULL,
  city text NOT NULL,
  address text,
  -- [{ label, value }]
  practical_information jsonb NOT NULL DEFAULT '[]',
  -- [{ name, description, phone, email, isEmergency }]
  contacts jsonb NOT NULL DEFAULT '[]',
  UNIQUE (id, landlord_id)
);
CREATE INDEX ON residences (landlord_id, sequence_number);

CREATE TABLE leases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL REFERENCES landlords,
  residence_id uuid NOT NULL,
  unit_label text NOT NULL,
  start_date date NOT NULL,
  end_date date CHECK (end_date >= start_date),
  rent_due_day integer NOT NULL CHECK (rent_due_day BETWEEN 1 AND 28),
  rent_cents integer CHECK (rent_cents >= 0),
  service_charges_cents integer CHECK (service_charges_cents >= 0),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'ended')),
  FOREIGN KEY (residence_id, landlord_id) REFERENCES residences (id, landlord_id)
);
CREATE INDEX ON leases (landlord_id, sequence_number);
CREATE INDEX ON leases (residence_id);

CREATE TABLE lease_tenants (
  lease_id uuid NOT NULL REFERENCES leases,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  added_at timestamptz NOT NULL,
  removed_at timestamptz,
  PRIMARY KEY (user_id, lease_id)
);
CREATE INDEX ON lease_tenants (lease_id);

-- The leases that a user can read. A removed tenant sees the lease as ended, and reads only
-- the records whose created_at is before visible_until.
CREATE VIEW lease_access AS
SELECT
  lease_tenants.user_id,
  lease_tenants.lease_id,
  leases.landlord_id,
  leases.residence_id,
  leases.start_date,
  leases.sequence_number,
  CASE WHEN lease_tenants.removed_at IS NULL THEN leases.status ELSE 'ended' END AS status,
  coalesce(lease_tenants.removed_at, 'infinity') AS visible_until
FROM lease_tenants
-- Every tenancy has a lease. LEFT lets the planner drop the join when no column of it is read.
LEFT JOIN leases ON leases.id = lease_tenants.lease_id;

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL REFERENCES landlords,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role user_role NOT NULL,
  lease_id uuid REFERENCES leases,
  expires_at timestamptz NOT NULL,
  used_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((role = 'tenant') = (lease_id IS NOT NULL))
);
CREATE INDEX ON invites (landlord_id, sequence_number);
CREATE INDEX ON invites (user_id);
