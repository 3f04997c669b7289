-- Up Migration

-- A match or tournament has at most one link. The token is stored as it is, because everyone who shares gets the same
-- link, and it grants no more than reading rows of this database.
CREATE TABLE public_links (
  token text PRIMARY KEY,
  match_id uuid UNIQUE REFERENCES matches ON DELETE CASCADE,
  tournament_id uuid UNIQUE REFERENCES tournaments ON DELETE CASCADE,
  creator_id uuid NOT NULL REFERENCES users,
  CHECK (num_nonnulls(match_id, tournament_id) = 1)
);

CREATE INDEX public_links_creator_index ON public_links (creator_id);

-- Down Migration

DROP TABLE public_links;
