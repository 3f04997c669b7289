-- Up Migration

CREATE TYPE team_role AS ENUM ('captain', 'player');

CREATE TABLE teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  search_name text NOT NULL,
  short_name text NOT NULL,
  badge_url text,
  colours text[] NOT NULL CHECK (cardinality(colours) = 2),
  country text NOT NULL,
  city_name text NOT NULL,
  city_key text NOT NULL,
  -- The owner is always a captain. NULL once the last registered member has left, which makes the team read-only.
  owner_id uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX teams_owner_index ON teams (owner_id);
CREATE INDEX teams_search_index ON teams USING gin (to_tsvector('simple', search_name));
CREATE INDEX teams_search_name_index ON teams (search_name, id);

CREATE TABLE team_members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  team_id uuid NOT NULL REFERENCES teams,
  user_id uuid REFERENCES users,
  guest_name text,
  position player_position NOT NULL,
  shirt_number smallint CHECK (shirt_number BETWEEN 1 AND 99),
  role team_role NOT NULL DEFAULT 'player',
  joined_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((user_id IS NULL) <> (guest_name IS NULL)),
  CHECK (user_id IS NOT NULL OR role = 'player'),
  UNIQUE (team_id, user_id),
  UNIQUE (team_id, shirt_number)
);
CREATE INDEX team_members_user_index ON team_members (user_id, joined_at, id);

CREATE TABLE team_invites (
  token_hash bytea PRIMARY KEY,
  team_id uuid NOT NULL,
  inviter_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  FOREIGN KEY (team_id, inviter_id) REFERENCES team_members (team_id, user_id) ON DELETE CASCADE
);
CREATE INDEX team_invites_team_index ON team_invites (team_id, inviter_id);

-- Down Migration

DROP TABLE team_invites, team_members, teams;
DROP TYPE team_role;
