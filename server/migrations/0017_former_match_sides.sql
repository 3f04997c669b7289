-- Up Migration

-- The entrants that a fixture's scheduled match had up to and including last_recorder_epoch. A change of entrant starts
-- a new epoch, so the epoch of a late command tells which entrants it was recorded for.
CREATE TABLE former_match_sides (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  last_recorder_epoch integer NOT NULL,
  home_entrant_id uuid,
  away_entrant_id uuid,
  PRIMARY KEY (match_id, last_recorder_epoch)
);

-- Down Migration

DROP TABLE former_match_sides;
