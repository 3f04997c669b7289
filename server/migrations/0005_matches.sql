-- Up Migration

CREATE TYPE match_status AS ENUM ('scheduled', 'live', 'halftime', 'finished', 'abandoned');
CREATE TYPE match_phase AS ENUM ('upcoming', 'live', 'ended');
CREATE TYPE match_side AS ENUM ('home', 'away');
CREATE TYPE match_outcome AS ENUM ('win', 'draw', 'loss');

CREATE TABLE matches (
  id uuid PRIMARY KEY,
  -- Incremented by every write.
  match_version integer NOT NULL DEFAULT 1,
  -- The match_version of the last write that changed more than the status, clock, events and shoot-out.
  details_version integer NOT NULL DEFAULT 1,
  creator_id uuid NOT NULL REFERENCES users,
  format smallint NOT NULL CHECK (format IN (3, 5, 7, 11)),
  half_minutes smallint NOT NULL,
  requires_winner boolean NOT NULL DEFAULT false,
  scheduled_at timestamptz(3) NOT NULL,
  venue text,
  tournament_fixture_id uuid,
  -- The organiser of the fixture's tournament.
  organiser_id uuid REFERENCES users,

  -- A side with a team shows the team's current name and colours instead of these.
  home_team_id uuid REFERENCES teams,
  home_name text NOT NULL,
  home_colours text[],
  away_team_id uuid REFERENCES teams,
  away_name text NOT NULL,
  away_colours text[],

  -- The result of applying match_commands in order. The documents are read and written whole, so they are not jsonb.
  status match_status NOT NULL DEFAULT 'scheduled',
  clock_state json NOT NULL,
  lineups json COMPRESSION lz4 NOT NULL,
  events json COMPRESSION lz4 NOT NULL,
  home_score smallint NOT NULL DEFAULT 0,
  away_score smallint NOT NULL DEFAULT 0,
  home_shootout smallint,
  away_shootout smallint,
  -- Before the final whistle: whether the current line-ups would be rated.
  rated boolean NOT NULL DEFAULT false,
  -- NULL while scheduled. For an entered result, the scheduled time or the time of entry, whichever is earlier.
  kicked_off_at timestamptz(3),
  starts_at timestamptz(3) NOT NULL GENERATED ALWAYS AS (coalesce(kicked_off_at, scheduled_at)) STORED,
  -- When the server received the final whistle or the abandonment.
  ended_at timestamptz(3),
  -- A voided match has the status 'abandoned' whatever its events, and its recorder cannot change it.
  voided boolean NOT NULL DEFAULT false,

  recorder_id uuid NOT NULL REFERENCES users,
  -- NULL until the recorder's first command.
  recorder_device_id uuid,
  recorder_epoch integer NOT NULL DEFAULT 1,
  last_client_seq integer NOT NULL DEFAULT 0,
  last_heartbeat_at timestamptz(3),
  -- The user and device that can reclaim the match.
  previous_recorder_id uuid REFERENCES users,
  previous_device_id uuid
) WITH (fillfactor = 80);
-- Nearly every command rewrites the events, which is cheaper in the row than in the TOAST table.
ALTER TABLE matches ALTER COLUMN events SET STORAGE MAIN;
CREATE INDEX matches_home_team_index ON matches (home_team_id, starts_at) WHERE home_team_id IS NOT NULL;
CREATE INDEX matches_away_team_index ON matches (away_team_id, starts_at) WHERE away_team_id IS NOT NULL;
CREATE INDEX matches_in_progress_index ON matches (starts_at, id) WHERE status IN ('live', 'halftime');

-- The audit log, and the record of ids that makes a resent command idempotent.
CREATE TABLE match_commands (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  match_version integer NOT NULL,
  command json NOT NULL,
  -- True when the match had already ended.
  is_correction boolean NOT NULL,
  received_at timestamptz(3) NOT NULL,
  PRIMARY KEY (match_id, id)
);

-- The index behind every match list. A subject is a listed player, the recorder, the creator or a side's team.
CREATE TABLE match_listings (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  subject_id uuid NOT NULL,
  phase match_phase NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  PRIMARY KEY (match_id, subject_id)
);
CREATE INDEX match_listings_subject_index ON match_listings (subject_id, phase, starts_at, match_id);

-- Each registered player's standing at the first final whistle. It outlives a reopening.
CREATE TABLE match_rating_baselines (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  rating_before integer NOT NULL,
  rating_sequence_before bigint NOT NULL,
  PRIMARY KEY (match_id, user_id)
);

-- One row per listed registered player, while the match is finished.
CREATE TABLE match_results (
  match_id uuid NOT NULL REFERENCES matches,
  user_id uuid NOT NULL REFERENCES users,
  played_at timestamptz(3) NOT NULL,
  side match_side NOT NULL,
  outcome match_outcome NOT NULL,
  appeared boolean NOT NULL,
  goals smallint NOT NULL,
  assists smallint NOT NULL,
  golazos smallint NOT NULL,
  clean_sheet boolean NOT NULL,
  -- One element per goal that the player scored from, or assisted for, another registered player.
  assist_partner_ids uuid[] NOT NULL,
  rating_before integer NOT NULL,
  rating_sequence_before bigint NOT NULL,
  -- Both NULL when the match is unrated.
  rating_change smallint,
  breakdown jsonb,
  -- The user's rating_sequence after this result. NULL once another match has changed the rating in between.
  rating_sequence_after bigint,
  PRIMARY KEY (match_id, user_id)
);
CREATE INDEX match_results_user_index ON match_results (user_id, played_at DESC, match_id DESC);

-- The users whom each server process has in a match's room. A process renews its rows until it stops.
CREATE UNLOGGED TABLE match_viewer_sets (
  match_id uuid NOT NULL,
  process_id uuid NOT NULL,
  user_ids uuid[] NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (match_id, process_id)
);

CREATE UNLOGGED TABLE match_viewer_counts (
  match_id uuid PRIMARY KEY,
  viewer_count integer NOT NULL
);

-- Down Migration

DROP TABLE match_viewer_counts, match_viewer_sets, match_results, match_rating_baselines, match_listings,
  match_commands, matches;
DROP TYPE match_outcome, match_side, match_phase, match_status;
