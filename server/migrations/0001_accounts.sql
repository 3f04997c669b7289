-- Up Migration

-- Timestamps have millisecond precision throughout, so that they survive a round trip through a JavaScript Date.

CREATE TYPE player_position AS ENUM ('GK', 'DEF', 'MID', 'FWD');

-- Orders players with equal ratings: the lower value attained the rating first.
CREATE SEQUENCE rating_attainment_sequence AS bigint;

-- A row exists from the moment that the profile is complete. Deletion empties it and sets deleted_at.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  display_name text NOT NULL,
  search_name text NOT NULL,
  photo_url text,
  country text NOT NULL,
  city_name text NOT NULL,
  -- "<country>:<GeoNames id>" for a known city, otherwise "<country>:~<normalised name>".
  city_key text NOT NULL,
  position player_position NOT NULL,
  birth_year smallint,
  looking_for_game boolean NOT NULL DEFAULT false,
  rating integer NOT NULL DEFAULT 1000,
  rating_sequence bigint NOT NULL DEFAULT nextval('rating_attainment_sequence'),
  rating_trend integer NOT NULL DEFAULT 0,
  terms_accepted_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  suspended_at timestamptz(3),
  deleted_at timestamptz(3)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid REFERENCES users,
  -- The verified address of a person who has not completed a profile.
  sign_up_email text,
  last_used_at timestamptz(3) NOT NULL,
  CHECK ((user_id IS NULL) <> (sign_up_email IS NULL))
);
CREATE INDEX sessions_user_index ON sessions (user_id);
CREATE INDEX sessions_sign_up_email_index ON sessions (sign_up_email) WHERE sign_up_email IS NOT NULL;

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- NULL until the mail job has generated the code.
  code_hmac bytea,
  failed_attempt_count smallint NOT NULL DEFAULT 0,
  requested_at timestamptz(3) NOT NULL
);

CREATE TABLE sign_in_failures (
  email_hmac bytea NOT NULL,
  failed_at timestamptz(3) NOT NULL
);
CREATE INDEX sign_in_failures_email_index ON sign_in_failures (email_hmac, failed_at);

-- Down Migration

DROP TABLE sign_in_failures, sign_in_codes, sessions, users;
DROP SEQUENCE rating_attainment_sequence;
DROP TYPE player_position;
