-- Up Migration

CREATE TYPE stream_status AS ENUM ('ready', 'live', 'ended', 'failed');

CREATE TABLE youtube_accounts (
  user_id uuid PRIMARY KEY REFERENCES users,
  encrypted_refresh_token text NOT NULL,
  channel_title text NOT NULL,
  -- True once YouTube has confirmed that the channel can stream, until it refuses a broadcast.
  is_eligible boolean NOT NULL DEFAULT false
);

-- The OAuth request that each user started last.
CREATE TABLE youtube_authorizations (
  user_id uuid PRIMARY KEY REFERENCES users,
  state_hash bytea NOT NULL,
  code_verifier text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE stream_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A session outlives a cancelled match, so that its broadcast is still closed.
  match_id uuid REFERENCES matches ON DELETE SET NULL,
  broadcaster_id uuid NOT NULL REFERENCES users,
  status stream_status NOT NULL DEFAULT 'ready',
  -- Both NULL until YouTube has created the broadcast.
  broadcast_id text,
  watch_url text,
  created_at timestamptz(3) NOT NULL,
  -- The last heartbeat while live, or created_at before that.
  last_active_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX stream_sessions_active_index ON stream_sessions (match_id) WHERE status IN ('ready', 'live');
CREATE INDEX stream_sessions_match_index ON stream_sessions (match_id, created_at);
CREATE INDEX stream_sessions_broadcaster_index ON stream_sessions (broadcaster_id, created_at);

-- Down Migration

DROP TABLE stream_sessions, youtube_authorizations, youtube_accounts;
DROP TYPE stream_status;
