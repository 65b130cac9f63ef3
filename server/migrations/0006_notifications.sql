CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  lease_id uuid REFERENCES leases,
  kind text NOT NULL CHECK (kind IN ('due_soon', 'reply', 'document', 'status', 'announcement')),
  target_type text NOT NULL CHECK (target_type IN (
    'lease', 'incident', 'conversation', 'document', 'inspection', 'application', 'announcement',
    'event'
  )),
  target_id uuid NOT NULL,
  -- The values that the app interpolates into the notification's text.
  details jsonb NOT NULL,
  read_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, sequence_number);
