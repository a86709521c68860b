-- Up Migration

-- When to look for the user's due reminders next. Null when the user had no device at the last look.
ALTER TABLE users ADD COLUMN next_reminder_at timestamptz;
CREATE INDEX users_next_reminder_at_index ON users (next_reminder_at)
  WHERE next_reminder_at IS NOT NULL;

CREATE TABLE device_tokens (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  -- Refusals since the last successful send or registration.
  refusal_count smallint NOT NULL DEFAULT 0,
  last_seen timestamptz NOT NULL
);
CREATE INDEX device_tokens_user_id_index ON device_tokens (user_id);

-- One row per reminder and device. `token` is no foreign key, so that signing out and in again
-- does not repeat the day's reminders.
CREATE TABLE reminder_deliveries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL,
  due_date date NOT NULL,
  reminder_key text NOT NULL,
  attempt_count smallint NOT NULL,
  -- Null once sent.
  next_attempt_at timestamptz,
  PRIMARY KEY (user_id, token, due_date, reminder_key)
);
CREATE INDEX reminder_deliveries_next_attempt_at_index ON reminder_deliveries (next_attempt_at)
  WHERE next_attempt_at IS NOT NULL;

CREATE TABLE google_authorizations (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  state_hash text NOT NULL,
  code_verifier text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE google_connections (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  encrypted_refresh_token text NOT NULL,
  status text NOT NULL
    CHECK (status IN ('syncing', 'synced', 'failed', 'paused', 'reconnect_required')),
  -- Changes with each request for a sync, so that a sync can tell whether it missed one.
  sync_request_id uuid NOT NULL
);
CREATE INDEX google_connections_unsynced_index ON google_connections (user_id)
  WHERE status IN ('syncing', 'failed');

-- The events that may exist in the user's calendar. `entry_id` is no foreign key: the row outlives
-- its entry until the event is deleted too. Rows also outlive a connection, for the next one.
CREATE TABLE google_events (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entry_id uuid NOT NULL,
  event_id text NOT NULL,
  -- Null from before a call to Google until its success, while the event's content is unknown.
  content_hash text,
  PRIMARY KEY (user_id, entry_id)
);

CREATE TABLE purchases (
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  -- The App Store's original transaction id, or Google Play's purchase token.
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null when the store gives no access, as after a refund.
  expires_at timestamptz,
  replaced_purchase_id text,
  -- Null once the purchase has ended and the store no longer knows it.
  next_check_at timestamptz,
  PRIMARY KEY (platform, purchase_id)
);
CREATE INDEX purchases_user_id_index ON purchases (user_id);
CREATE INDEX purchases_replaced_purchase_id_index ON purchases (replaced_purchase_id)
  WHERE replaced_purchase_id IS NOT NULL;
CREATE INDEX purchases_next_check_at_index ON purchases (next_check_at);

-- Down Migration

DROP TABLE purchases, google_events, google_connections, google_authorizations,
  reminder_deliveries, device_tokens;
ALTER TABLE users DROP COLUMN next_reminder_at;
