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
  -- True for a kind that is e-mailed, until its e-mail has been queued.
  is_email_pending boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON notifications (user_id, created_at, sequence_number);
CREATE INDEX ON notifications (target_id);
CREATE INDEX ON notifications (user_id) INCLUDE (lease_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (user_id, created_at) WHERE is_email_pending AND read_at IS NULL;

-- Withdrawing an invite removes the lease_access row, which hides that lease's notifications.
CREATE VIEW visible_notifications AS
SELECT notifications.* FROM notifications
LEFT JOIN lease_access USING (user_id, lease_id)
WHERE notifications.lease_id IS NULL OR lease_access.lease_id IS NOT NULL;
