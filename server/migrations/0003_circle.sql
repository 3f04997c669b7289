-- Up Migration

CREATE TYPE connection_status AS ENUM ('pending', 'accepted', 'declined');

CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  from_user_id uuid NOT NULL REFERENCES users,
  to_user_id uuid NOT NULL REFERENCES users,
  status connection_status NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  accepted_at timestamptz(3),
  CHECK (from_user_id <> to_user_id),
  CHECK ((status = 'accepted') = (accepted_at IS NOT NULL))
);
CREATE UNIQUE INDEX connections_pair_index
  ON connections (least(from_user_id, to_user_id), greatest(from_user_id, to_user_id));
CREATE INDEX connections_from_user_index ON connections (from_user_id, to_user_id);
CREATE INDEX connections_to_user_index ON connections (to_user_id, from_user_id);

-- Each accepted connection, once from either side.
CREATE VIEW accepted_connections AS
  SELECT from_user_id AS user_id, to_user_id AS other_user_id, accepted_at FROM connections WHERE status = 'accepted'
  UNION ALL
  SELECT to_user_id, from_user_id, accepted_at FROM connections WHERE status = 'accepted';

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

-- After "I didn't play", recorder_id cannot list user_id again until the two connect.
CREATE TABLE listing_bans (
  recorder_id uuid NOT NULL REFERENCES users,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (recorder_id, user_id)
);
CREATE INDEX listing_bans_user_index ON listing_bans (user_id);

CREATE INDEX users_search_words_index ON users USING gin (to_tsvector('simple', search_name));
CREATE INDEX users_search_name_index ON users (search_name, id);
CREATE INDEX users_city_search_name_index ON users (city_key, search_name, id);
CREATE INDEX users_looking_for_game_index ON users (city_key, search_name, id) WHERE looking_for_game;

-- Down Migration

DROP INDEX users_search_words_index, users_search_name_index, users_city_search_name_index, users_looking_for_game_index;
DROP VIEW accepted_connections;
DROP TABLE listing_bans, blocks, connections;
DROP TYPE connection_status;
