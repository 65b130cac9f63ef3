CREATE TABLE incidents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL REFERENCES landlords,
  lease_id uuid NOT NULL REFERENCES leases,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  category text NOT NULL
    CHECK (category IN ('plumbing', 'electrical', 'heating', 'locks', 'appliance', 'other')),
  room text NOT NULL,
  text text NOT NULL,
  is_urgent boolean NOT NULL DEFAULT false,
  -- Whether someone may enter in the tenant's absence. NULL when the tenant has not said.
  is_entry_allowed boolean,
  -- When the tenant is home, in their own words.
  availability text,
  status text NOT NULL DEFAULT 'received' CHECK (status IN ('received', 'in_progress', 'resolved')),
  -- NULL when the status skipped from received to resolved.
  in_progress_at timestamptz,
  resolved_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz GENERATED ALWAYS AS (coalesce(resolved_at, in_progress_at, created_at)) STORED,
  UNIQUE (id, lease_id),
  CHECK (status <> 'in_progress' OR in_progress_at IS NOT NULL),
  CHECK ((status = 'resolved') = (resolved_at IS NOT NULL))
);
CREATE INDEX ON incidents (lease_id, sequence_number);
CREATE INDEX ON incidents (landlord_id, sequence_number);
CREATE INDEX ON incidents (user_id);

CREATE TABLE incident_photos (
  incident_id uuid NOT NULL REFERENCES incidents ON DELETE CASCADE,
  position integer NOT NULL,
  file_key uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  PRIMARY KEY (incident_id, position)
);
CREATE INDEX ON incident_photos (file_key);

CREATE TABLE incident_ratings (
  incident_id uuid NOT NULL REFERENCES incidents ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  score integer NOT NULL CHECK (score BETWEEN 1 AND 5),
  comment text,
  rated_at timestamptz NOT NULL,
  PRIMARY KEY (incident_id, user_id)
);
CREATE INDEX ON incident_ratings (user_id);

-- The incidents that a user can read.
CREATE VIEW incident_access AS
SELECT
  lease_access.user_id,
  incidents.id AS incident_id,
  incidents.lease_id,
  lease_access.visible_until,
  lease_access.visible_until = 'infinity' AS can_reply
FROM incidents
JOIN lease_access
  ON lease_access.lease_id = incidents.lease_id AND incidents.created_at < lease_access.visible_until;

CREATE VIEW incident_file_access AS
SELECT incident_photos.file_key, incident_access.user_id
FROM incident_photos
JOIN incident_access USING (incident_id);
