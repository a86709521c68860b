-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text NOT NULL,
  tz text NOT NULL,
  locale text NOT NULL CHECK (locale IN ('en', 'ja')),
  trial_ends_at date NOT NULL,
  premium_until date,
  -- The version of the user's whole list of RuleSets. Null before onboarding.
  rules_updated_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);
CREATE INDEX sessions_expires_at_index ON sessions (expires_at);

CREATE TABLE reset_codes (
  code_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX reset_codes_user_id_index ON reset_codes (user_id);

CREATE TABLE settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  columns smallint NOT NULL CHECK (columns BETWEEN 1 AND 3),
  color_sat text NOT NULL,
  color_sun text NOT NULL,
  color_leave text NOT NULL,
  lead_days smallint NOT NULL CHECK (lead_days BETWEEN 0 AND 14),
  notify_leave boolean NOT NULL,
  notify_expiry boolean NOT NULL,
  notify_grant boolean NOT NULL,
  gcal_enabled boolean NOT NULL,
  gcal_calendar_id text,
  updated_at timestamptz NOT NULL
);

-- rate-limiter-flexible fixes these columns and their order. Keys are hashed.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, settings, reset_codes, sessions, users;
