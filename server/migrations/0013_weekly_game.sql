-- Up Migration

CREATE TYPE invitation_status AS ENUM ('in', 'waiting', 'invited', 'out');

-- Every change to a match's invitations first locks this row.
CREATE TABLE match_availability (
  match_id uuid PRIMARY KEY REFERENCES matches ON DELETE CASCADE,
  -- The match that "Play again" repeated.
  previous_match_id uuid REFERENCES matches ON DELETE SET NULL,
  player_limit smallint NOT NULL,
  -- The city whose players can take the free spots. NULL while the match is by invitation only.
  open_city_key text,
  -- The city is notified once, however often the match is opened.
  was_announced boolean NOT NULL DEFAULT false
);
CREATE INDEX match_availability_previous_index ON match_availability (previous_match_id);
CREATE INDEX match_availability_open_index ON match_availability (open_city_key) WHERE open_city_key IS NOT NULL;

CREATE TABLE match_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  match_id uuid NOT NULL REFERENCES match_availability ON DELETE CASCADE,
  user_id uuid REFERENCES users,
  guest_name text,
  guest_position player_position,
  status invitation_status NOT NULL DEFAULT 'invited',
  -- Renewed by each reply that changes the status. It orders the waiting list.
  reply_sequence bigserial,
  -- False when the organiser replied for the player.
  is_own_reply boolean NOT NULL DEFAULT false,
  CHECK ((user_id IS NULL) <> (guest_name IS NULL)),
  UNIQUE (match_id, user_id)
);
CREATE INDEX match_invitations_user_index ON match_invitations (user_id);

CREATE TABLE guest_claim_links (
  token_hash bytea PRIMARY KEY,
  recorder_id uuid NOT NULL REFERENCES users,
  guest_name text NOT NULL,
  guest_key text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX guest_claim_links_recorder_index ON guest_claim_links (recorder_id, guest_key);

-- Requests that the recorder has not answered.
CREATE TABLE guest_claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recorder_id uuid NOT NULL REFERENCES users,
  guest_name text NOT NULL,
  guest_key text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (recorder_id, guest_key, user_id)
);
CREATE INDEX guest_claims_user_index ON guest_claims (user_id);

-- Down Migration

DROP TABLE guest_claims, guest_claim_links, match_invitations, match_availability;
DROP TYPE invitation_status;
