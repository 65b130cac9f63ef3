CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint,
  landlord_id uuid NOT NULL REFERENCES landlords,
  type text NOT NULL,
  subject_id uuid NOT NULL,
  lease_id uuid REFERENCES leases,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON activities (landlord_id, sequence_number);
CREATE INDEX ON activities (user_id);

CREATE SEQUENCE activity_sequence_numbers OWNED BY activities.sequence_number;

-- A number drawn at INSERT could commit after a higher one, and a polling client would skip it.
-- This trigger runs at COMMIT under a per-landlord lock, so numbers follow commit order.
CREATE FUNCTION assign_activity_sequence_number() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended('activities:' || NEW.landlord_id, 0));
  UPDATE activities SET sequence_number = nextval('activity_sequence_numbers') WHERE id = NEW.id;
  RETURN NULL;
END;
$$;

CREATE CONSTRAINT TRIGGER assign_sequence_number
AFTER INSERT ON activities DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION assign_activity_sequence_number();
