CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL REFERENCES landlords,
  -- Completion deletes the user, so a done request identifies no one.
  user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
  status text GENERATED ALWAYS AS (
    CASE WHEN completed_at IS NULL THEN 'requested' ELSE 'done' END
  ) STORED,
  created_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL,
  completed_at timestamptz
);
CREATE INDEX ON deletion_requests (landlord_id, sequence_number);
