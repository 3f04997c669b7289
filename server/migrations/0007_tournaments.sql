-- Up Migration

CREATE TYPE tournament_format AS ENUM ('knockout', 'league', 'mixed');
CREATE TYPE tournament_status AS ENUM ('draft', 'running', 'finished');
CREATE TYPE withdrawal_policy AS ENUM ('remove_results', 'award_remaining');
-- Declared in playing order, by which fixtures are sorted.
CREATE TYPE fixture_stage AS ENUM ('round_robin', 'knockout');
CREATE TYPE fixture_ruling AS ENUM ('home_walkover', 'away_walkover', 'void');
CREATE TYPE fixture_outcome AS ENUM ('played', 'walkover', 'void', 'bye');

-- Every change to a tournament, or to the match of one of its fixtures, locks this row first.
CREATE TABLE tournaments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- NULL when nobody could succeed a deleted organiser, which makes the tournament read-only.
  organiser_id uuid REFERENCES users,
  format tournament_format NOT NULL,
  team_count smallint NOT NULL,
  groups_count smallint NOT NULL,
  legs smallint NOT NULL,
  points_win smallint NOT NULL,
  points_draw smallint NOT NULL,
  match_format smallint NOT NULL,
  half_minutes smallint NOT NULL,
  starts_at timestamptz(3),
  pitch_count smallint,
  slot_minutes smallint,
  -- An array of arrays of entrant ids.
  tie_orders jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz(3) NOT NULL,

  -- Derived from the fixtures.
  status tournament_status NOT NULL DEFAULT 'draft',
  champion_entrant_id uuid,
  fixture_count smallint NOT NULL DEFAULT 0,
  decided_fixture_count smallint NOT NULL DEFAULT 0,

  CHECK (num_nulls(starts_at, pitch_count, slot_minutes) IN (0, 3))
);
CREATE INDEX tournaments_organiser_index ON tournaments (organiser_id);
CREATE INDEX tournaments_public_index ON tournaments (created_at, id) WHERE status <> 'draft';

CREATE TABLE entrants (
  tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  team_id uuid REFERENCES teams,
  -- An entrant with a team shows the team's current name and colours instead.
  name text NOT NULL,
  colours text[] NOT NULL,
  -- Orders the entrants. Removing one leaves a gap.
  seed integer NOT NULL,
  group_name text,
  knockout_seed smallint,
  withdrawal_policy withdrawal_policy,
  withdrawal_sequence integer,
  PRIMARY KEY (tournament_id, id),
  UNIQUE (team_id, tournament_id),
  CHECK ((withdrawal_policy IS NULL) = (withdrawal_sequence IS NULL))
);

CREATE TABLE fixtures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tournament_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
  -- The order of play.
  sequence smallint NOT NULL,
  stage fixture_stage NOT NULL,
  round smallint NOT NULL,
  index_in_round smallint NOT NULL,
  group_name text,
  scheduled_at timestamptz(3),
  pitch smallint,
  -- NULL when the organiser records.
  recorder_id uuid REFERENCES users,
  ruling fixture_ruling,

  -- The outcome, the winner and a knockout fixture's sides are derived from matches, rulings and withdrawals.
  home_entrant_id uuid,
  away_entrant_id uuid,
  outcome fixture_outcome,
  winner_entrant_id uuid,

  UNIQUE (tournament_id, sequence),
  FOREIGN KEY (tournament_id, home_entrant_id) REFERENCES entrants,
  FOREIGN KEY (tournament_id, away_entrant_id) REFERENCES entrants
);
CREATE INDEX fixtures_recorder_index ON fixtures (recorder_id) WHERE recorder_id IS NOT NULL;

-- One row per named player with a goal or an assist in the fixture's match.
CREATE TABLE fixture_scorers (
  fixture_id uuid NOT NULL REFERENCES fixtures ON DELETE CASCADE,
  side match_side NOT NULL,
  user_id uuid REFERENCES users,
  guest_name text,
  goals smallint NOT NULL,
  assists smallint NOT NULL,
  CHECK ((user_id IS NULL) <> (guest_name IS NULL))
);
CREATE INDEX fixture_scorers_fixture_index ON fixture_scorers (fixture_id);

ALTER TABLE matches ADD CONSTRAINT matches_fixture_key FOREIGN KEY (tournament_fixture_id) REFERENCES fixtures;
CREATE UNIQUE INDEX matches_fixture_index ON matches (tournament_fixture_id) WHERE tournament_fixture_id IS NOT NULL;

-- Down Migration

DROP INDEX matches_fixture_index;
ALTER TABLE matches DROP CONSTRAINT matches_fixture_key;
DROP TABLE fixture_scorers, fixtures, entrants, tournaments;
DROP TYPE fixture_outcome, fixture_ruling, fixture_stage, withdrawal_policy, tournament_status, tournament_format;
