CREATE DOMAIN application_status AS text
CHECK (VALUE IN ('submitted', 'incomplete', 'under_review', 'accepted', 'declined'));

CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL REFERENCES landlords,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  listing_title text NOT NULL,
  status application_status NOT NULL DEFAULT 'submitted',
  created_at timestamptz NOT NULL
);
CREATE INDEX ON applications (landlord_id, sequence_number);
CREATE INDEX ON applications (user_id, sequence_number);

CREATE TABLE application_status_changes (
  application_id uuid NOT NULL REFERENCES applications ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  status application_status NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (application_id, sequence_number)
);

ALTER TABLE invites ADD COLUMN application_id uuid REFERENCES applications ON DELETE SET NULL;
CREATE INDEX ON invites (application_id);
