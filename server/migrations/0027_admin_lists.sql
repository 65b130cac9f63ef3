-- The newest message of each direct conversation, which orders the landlord's list.
CREATE TABLE conversations (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  landlord_id uuid NOT NULL REFERENCES landlords,
  last_sequence_number bigint NOT NULL
);

-- A sender holds its thread's lock, so two statements never merge the same user_id at once.
CREATE FUNCTION update_conversations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  MERGE INTO conversations
  USING (
    SELECT direct_user_id, landlord_id, max(sequence_number) AS sequence_number FROM new_messages
    WHERE direct_user_id IS NOT NULL
    GROUP BY direct_user_id, landlord_id
  ) AS newest ON conversations.user_id = newest.direct_user_id
  WHEN MATCHED THEN UPDATE SET last_sequence_number = newest.sequence_number
  WHEN NOT MATCHED THEN
    INSERT VALUES (newest.direct_user_id, newest.landlord_id, newest.sequence_number);
  RETURN NULL;
END;
$$;

CREATE TRIGGER update_conversations AFTER INSERT ON messages
REFERENCING NEW TABLE AS new_messages
FOR EACH STATEMENT EXECUTE FUNCTION update_conversations();

INSERT INTO conversations (user_id, landlord_id, last_sequence_number)
SELECT direct_user_id, landlord_id, max(sequence_number) FROM messages
WHERE direct_user_id IS NOT NULL
GROUP BY direct_user_id, landlord_id;

CREATE INDEX ON conversations (landlord_id, last_sequence_number);

-- A back office polls for a rare status, such as the documents that await its decision.
CREATE INDEX ON applications (landlord_id, status, sequence_number);
CREATE INDEX ON deletion_requests (landlord_id, status, sequence_number);
CREATE INDEX ON documents (landlord_id, status, sequence_number);
CREATE INDEX ON incidents (landlord_id, status, sequence_number);
CREATE INDEX ON incidents (landlord_id, sequence_number) WHERE status <> 'resolved';
