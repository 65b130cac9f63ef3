-- The format of JavaScript's toISOString, for times in JSON that PostgreSQL builds.
CREATE FUNCTION format_iso_time(instant timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL,
  residence_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  published_at timestamptz(3) NOT NULL,
  is_notified boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (residence_id, landlord_id) REFERENCES residences (id, landlord_id)
);
CREATE INDEX ON announcements (landlord_id, published_at, sequence_number);
CREATE INDEX ON announcements (residence_id, published_at, sequence_number);
CREATE INDEX ON announcements (published_at) WHERE NOT is_notified;

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL,
  residence_id uuid NOT NULL,
  -- NULL for an event of the whole residence.
  lease_id uuid REFERENCES leases,
  incident_id uuid,
  type text NOT NULL CHECK (type IN ('event', 'works', 'appointment')),
  title text NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz CHECK (end_at > start_at),
  place text,
  created_at timestamptz NOT NULL,
  CHECK (type <> 'appointment' OR lease_id IS NOT NULL),
  CHECK (type = 'appointment' OR incident_id IS NULL),
  FOREIGN KEY (incident_id, lease_id) REFERENCES incidents (id, lease_id),
  FOREIGN KEY (residence_id, landlord_id) REFERENCES residences (id, landlord_id)
);
CREATE INDEX ON events (landlord_id, sequence_number);
CREATE INDEX ON events (residence_id, lease_id);
CREATE INDEX ON events (residence_id, coalesce(end_at, start_at));
CREATE INDEX ON events (incident_id) WHERE incident_id IS NOT NULL;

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
