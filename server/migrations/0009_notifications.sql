-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- A later notification with the same key replaces the earlier one.
  collapse_key text NOT NULL,
  -- The kind and ids. Names and text are resolved when it is read.
  payload jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  UNIQUE (user_id, collapse_key)
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_created_at_index ON notifications (created_at);

CREATE TABLE muted_notification_categories (
  user_id uuid NOT NULL REFERENCES users,
  category text NOT NULL,
  PRIMARY KEY (user_id, category)
);

CREATE TABLE push_installations (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users
);
CREATE INDEX push_installations_user_index ON push_installations (user_id);

-- Pushes that an installation has not acknowledged.
CREATE TABLE push_deliveries (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES push_installations ON DELETE CASCADE,
  collapse_key text NOT NULL,
  payload jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (session_id, collapse_key)
);

-- One pinned match for each signed-in phone. A pin of a cancelled match is left to expire.
CREATE TABLE score_pins (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  match_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX score_pins_match_index ON score_pins (match_id);

-- Down Migration

DROP TABLE score_pins, push_deliveries, push_installations, muted_notification_categories, notifications;
