CREATE DOMAIN hex_color AS text CHECK (VALUE ~ '^#[0-9A-F]{6}$');
CREATE DOMAIN locale_code AS text CHECK (VALUE IN ('en', 'fr'));
CREATE DOMAIN email_address AS text CHECK (VALUE = lower(btrim(VALUE)));
CREATE DOMAIN user_role AS text CHECK (VALUE IN ('tenant', 'applicant'));

CREATE TABLE landlords (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  address text,
  primary_color hex_color NOT NULL DEFAULT '#1F2F46',
  accent_color hex_color NOT NULL DEFAULT '#F2B544',
  currency text NOT NULL DEFAULT 'EUR' CHECK (currency = 'EUR'),
  time_zone text NOT NULL DEFAULT 'Europe/Paris',
  locale locale_code NOT NULL DEFAULT 'en',
  online_payment_enabled boolean NOT NULL DEFAULT false,
  payment_profile_id text,
  api_key_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  CHECK (payment_profile_id IS NOT NULL OR NOT online_payment_enabled)
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  landlord_id uuid NOT NULL REFERENCES landlords,
  email email_address NOT NULL,
  full_name text NOT NULL,
  phone text,
  role user_role NOT NULL DEFAULT 'applicant',
  -- NULL selects the landlord's locale.
  locale locale_code,
  notification_preferences jsonb NOT NULL DEFAULT
    '{"due_soon": true, "reply": true, "document": true, "status": true, "announcement": true}',
  activated_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT users_email_unique UNIQUE (email, landlord_id)
);
CREATE INDEX ON users (landlord_id, sequence_number);

-- One row per address. A new code replaces code_hash and keeps failed_attempt_count.
CREATE TABLE sign_in_codes (
  email email_address PRIMARY KEY,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz
);

-- A session is one sign-in of one address. It has a token for each account that it has opened.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email email_address NOT NULL,
  idle_expires_at timestamptz NOT NULL,
  absolute_expires_at timestamptz NOT NULL,
  expires_at timestamptz GENERATED ALWAYS AS (least(idle_expires_at, absolute_expires_at)) STORED
);
CREATE INDEX ON sessions (email);

CREATE TABLE session_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  UNIQUE (session_id, user_id)
);
CREATE INDEX ON session_tokens (user_id);

CREATE TABLE realtime_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON realtime_tokens (session_id);
