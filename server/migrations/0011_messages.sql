-- A message belongs to an incident's thread or to one user's direct conversation.
CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL REFERENCES landlords,
  incident_id uuid REFERENCES incidents,
  direct_user_id uuid REFERENCES users ON DELETE CASCADE,
  thread_id uuid GENERATED ALWAYS AS (coalesce(incident_id, direct_user_id)) STORED,
  thread_type text GENERATED ALWAYS AS (
    CASE WHEN incident_id IS NULL THEN 'direct' ELSE 'incident' END
  ) STORED,
  -- NULL for the landlord and for a deleted user.
  sender_user_id uuid REFERENCES users ON DELETE SET NULL,
  sender_role text NOT NULL CHECK (sender_role IN ('tenant', 'applicant', 'landlord')),
  text text NOT NULL,
  client_id uuid,
  -- When the landlord read a user's message, or when a user first read the landlord's.
  read_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (num_nonnulls(incident_id, direct_user_id) = 1)
);
CREATE INDEX ON messages (thread_id, sequence_number);
CREATE INDEX ON messages (thread_id) WHERE read_at IS NULL;
CREATE INDEX ON messages (direct_user_id);
CREATE INDEX ON messages (sender_user_id);

CREATE TABLE message_attachments (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  position integer NOT NULL,
  file_key uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  PRIMARY KEY (message_id, position)
);
CREATE INDEX ON message_attachments (file_key);

-- The sequence_number of the newest message that each user has seen in each thread.
CREATE TABLE read_cursors (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  thread_id uuid NOT NULL,
  sequence_number bigint NOT NULL,
  PRIMARY KEY (user_id, thread_id)
);

-- The threads that a user can read, and until when. lease_id is NULL for the direct conversation.
CREATE VIEW thread_access AS
SELECT user_id, 'incident' AS thread_type, incident_id AS thread_id, lease_id, visible_until
FROM incident_access
UNION ALL
SELECT id, 'direct', id, NULL, 'infinity' FROM users;

-- One row per user and readable thread, also when unread_count is 0.
CREATE VIEW unread_message_counts AS
SELECT
  thread_access.user_id,
  thread_access.thread_type,
  thread_access.thread_id,
  thread_access.lease_id,
  (
    SELECT count(*)::integer FROM messages
    WHERE messages.thread_id = thread_access.thread_id
      AND messages.sequence_number > coalesce(read_cursors.sequence_number, 0)
      AND messages.sender_user_id IS DISTINCT FROM thread_access.user_id
      AND messages.created_at < thread_access.visible_until
  ) AS unread_count
FROM thread_access
LEFT JOIN read_cursors USING (user_id, thread_id);

CREATE VIEW message_file_access AS
SELECT message_attachments.file_key, thread_access.user_id
FROM message_attachments
JOIN messages ON messages.id = message_attachments.message_id
JOIN thread_access
  ON thread_access.thread_id = messages.thread_id AND messages.created_at < thread_access.visible_until;
