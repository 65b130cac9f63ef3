-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  -- A user's id, or a landlord's id on admin routes.
  caller_id uuid NOT NULL,
  -- SHA-256 of the URL and the Idempotency-Key header.
  key_hash bytea NOT NULL,
  body_hash bytea NOT NULL,
  result json,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (caller_id, key_hash)
);
