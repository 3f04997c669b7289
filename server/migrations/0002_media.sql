-- Up Migration

-- Re-encoded WebP images. A row never changes, so its URL, /media/<id>, is cached as immutable.
CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  content bytea NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX media_owner_index ON media (owner_id);

-- Down Migration

DROP TABLE media;
